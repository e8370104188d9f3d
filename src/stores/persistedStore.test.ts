import { FakeStorage } from '../../test/fakes/deviceStorage';

import { createPersistedStore } from './persistedStore';
import { createStorageProblems } from './storageProblems';

const STORED_TEXT = '{"version":1,"data":{"items":["stored"]}}';
const addItem = ({ items }) => ({ items: [...items, 'new'] });

function createList(storedText) {
  const storage = new FakeStorage();
  const storageProblems = createStorageProblems();
  storage.entries.set('list', storedText);
  const definition = { key: 'list', version: 1, initialState: { items: [] } };
  const list = createPersistedStore({ storage, storageProblems }, definition);
  return { list, storage, getProblems: () => storageProblems.store.getState().problems };
}

describe('a persisted store', () => {
  it('applies concurrent changes in turn', async () => {
    const { list, storage } = createList(STORED_TEXT);
    await Promise.all([list.load(), list.save(addItem), list.save(addItem)]);
    expect(JSON.parse(storage.entries.get('list')).data.items).toEqual(['stored', 'new', 'new']);
  });

  it.each(['not JSON', '{"version":2,"data":{"items":[]}}', '{"version":1,"data":{}}'])(
    'reports %s and keeps a copy before writing',
    async (text) => {
      const { list, storage, getProblems } = createList(text);
      await list.load();
      await list.save(addItem);
      expect(getProblems()).toEqual(['LOCAL_DATA_UNREADABLE']);
      expect([...storage.entries.values()]).toContain(text);
    },
  );

  it('does not overwrite a value that it cannot read', async () => {
    const { list, storage } = createList(STORED_TEXT);
    storage.readError = new Error('I/O error');
    await list.load();
    await expect(list.save(addItem)).rejects.toMatchObject({ code: 'STORAGE_FAILED' });
    expect(storage.entries.get('list')).toBe(STORED_TEXT);
  });

  it('builds on the stored value once a read failure has passed', async () => {
    const { list, storage } = createList(STORED_TEXT);
    storage.readError = new Error('I/O error');
    await list.load();
    storage.readError = null;
    await list.save(addItem);
    expect(list.store.getState().items).toEqual(['stored', 'new']);
  });
});
