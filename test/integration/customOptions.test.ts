import { addCustomOption, deleteCustomOption, listCustomOptions, renameCustomOption } from '../../src/services/options';
import { getRecordDetail } from '../../src/services/records';
import { createTestServices } from '../fakes/createTestServices';
import { saveTestEntry } from '../fakes/recordBuilders';

const TOPIC_SCOPE = { list: 'topic', parentKey: null };

test.each([' école ', 'E\u0301COLE', 'medical'])('addCustomOption refuses %j as a duplicate', async (label) => {
  const services = await createTestServices();
  await addCustomOption(services, TOPIC_SCOPE, 'École');
  await expect(addCustomOption(services, TOPIC_SCOPE, label)).rejects.toMatchObject({
    userMessage: expect.stringContaining('already in this list'),
  });
  await expect(addCustomOption(services, { list: 'tone', parentKey: null }, label)).resolves.toMatchObject({
    list: 'tone',
  });
});

test('addCustomOption accepts 1 to 40 characters', async () => {
  const services = await createTestServices();
  await expect(addCustomOption(services, TOPIC_SCOPE, '  ')).rejects.toMatchObject({ userMessage: 'Enter a label.' });
  await expect(addCustomOption(services, TOPIC_SCOPE, 'x'.repeat(41))).rejects.toMatchObject({
    userMessage: 'Use 40 characters or fewer.',
  });
  await expect(addCustomOption(services, TOPIC_SCOPE, '😡'.repeat(40))).resolves.toMatchObject({
    label: '😡'.repeat(40),
  });
});

test('deleteCustomOption hides a used option, deletes an unused one, and adding the label shows it again', async () => {
  const services = await createTestServices();
  const usedOption = await addCustomOption(services, TOPIC_SCOPE, 'Camp');
  const unusedOption = await addCustomOption(services, TOPIC_SCOPE, 'Cam');
  await saveTestEntry(services, 'communication', { topic: ['School', 'Camp'] });

  await deleteCustomOption(services, usedOption.id);
  await deleteCustomOption(services, unusedOption.id);
  expect(await listCustomOptions(services)).toMatchObject([{ label: 'Camp', hidden: true }]);
  expect(await addCustomOption(services, TOPIC_SCOPE, 'camp')).toMatchObject({ id: usedOption.id, hidden: false });
});

test('renameCustomOption leaves saved entries unchanged', async () => {
  const services = await createTestServices();
  const option = await addCustomOption(services, TOPIC_SCOPE, 'camp');
  const communication = await saveTestEntry(services, 'communication', { topic: ['camp'] });

  expect(await renameCustomOption(services, option.id, 'Camp')).toMatchObject({ label: 'Camp' });
  expect((await getRecordDetail(services, 'communication', communication.id)).record).toEqual(communication);
});
