import { ListRow } from '../../components/ListRow';
import { buildRecord } from '../../testing/builders';
import { openEditor } from '../../testing/openEditor';
import { fillField } from '../../testing/renderApp';

jest.mock('../../components/ListRow', () => ({
  ListRow: jest.fn(jest.requireActual('../../components/ListRow').ListRow),
}));

it('renders no row of the lists beneath the editor while the learner types', async () => {
  await openEditor({ records: [buildRecord(), buildRecord()] });
  await fillField('Before text', 'K');
  expect(ListRow).toHaveBeenCalled();
  ListRow.mockClear();

  await fillField('Before text', 'Ki');

  expect(ListRow).not.toHaveBeenCalled();
});
