import { DUPLICATE_NAME_MESSAGE } from '../../src/domain/family';
import { removeChild, savePerson, undeleteChild } from '../../src/services/people';
import { getRecordDetail } from '../../src/services/records';
import { createTestServices } from '../fakes/createTestServices';

test('undeleteChild is refused while another person has the name', async () => {
  const services = await createTestServices();
  const saveChild = (id, name) => savePerson(services, { id, fields: { name, role: 'child', birthYear: null } });
  await saveChild('first', 'Ada');
  await saveChild('second', 'Ben');
  await removeChild(services, 'first');

  await saveChild('second', 'ada');
  await expect(undeleteChild(services, 'first')).rejects.toHaveProperty('userMessage', DUPLICATE_NAME_MESSAGE);
  await saveChild('second', 'Ben');
  await undeleteChild(services, 'first');
  expect(await getRecordDetail(services, 'person', 'first')).toMatchObject({ record: { name: 'Ada' } });
});
