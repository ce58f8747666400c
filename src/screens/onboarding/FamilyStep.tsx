import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useFieldArray } from 'react-hook-form';

import { BrandHeading, Button, Card, FormErrorSummary, Screen, TextField } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { familySchema } from '../../domain/family';
import { useRecordForm } from '../../hooks/useRecordForm';
import { createFamily } from '../../services/people';

const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

export function FamilyStep(): ReactElement {
  const services = useServices();
  const navigation = useNavigation();
  const { control, submitForm } = useRecordForm({
    title: 'Your family',
    schema: familySchema,
    defaultValues: { myName: '', coparentName: '', children: [{ name: '' }] },
    onSubmit: ({ id, fields }) => createFamily(services, fields, id),
    // FirstRunScreen advances when the people exist.
    onSaved: () => undefined,
  });
  const { fields: childFields, append } = useFieldArray({ control, name: 'children' });

  return (
    <Screen>
      <BrandHeading
        title="Your family"
        tagline="These names appear in your entries and reports. You can change them later."
      />
      <Card radius="hero" gap="lg">
        <TextField control={control} name="myName" label="Your name" {...NAME_INPUT_PROPS} />
        <TextField control={control} name="coparentName" label="Other parent’s name" {...NAME_INPUT_PROPS} />
        {childFields.map(({ id }, index) => (
          <TextField
            key={id}
            control={control}
            name={`children.${index}.name`}
            label={index === 0 ? 'Child’s name' : `Child ${index + 1}`}
            placeholder={index === 0 ? undefined : 'Optional'}
            {...NAME_INPUT_PROPS}
          />
        ))}
        <Button variant="link" icon="add" label="Add another child" onPress={() => append({ name: '' })} />
        <FormErrorSummary control={control} />
        <Button label="Continue" onPress={submitForm} />
      </Card>
      <Button variant="link" label="Restore from a backup" onPress={() => navigation.navigate('Restore')} />
    </Screen>
  );
}
