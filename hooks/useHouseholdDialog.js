import { useDraft } from './useDraft';

/** Returns [name, setName] for the dialog that HouseholdDialogs shows: 'switch', 'reorder' or null. */
export const useHouseholdDialog = () => {
  const [{ name }, changeFields] = useDraft('householdDialog', { name: null });
  return [name, nextName => changeFields({ name: nextName })];
};
