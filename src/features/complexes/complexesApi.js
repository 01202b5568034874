import { collection, getDocsFromServer, query, where } from 'firebase/firestore';
import { parseSnapshot } from '../../store/parseSnapshot';

export function getListedComplexesQuery() {
  return {
    key: 'listedComplexes',
    createQuery: firestore =>
      query(collection(firestore, 'complexes'), where('isListed', '==', true)),
  };
}

export function getPitchesQuery(complexId) {
  return {
    key: `complexPitches/${complexId}`,
    createQuery: firestore =>
      query(collection(firestore, 'pitches'), where('complexId', '==', complexId)),
  };
}

export function getDaySlotsQuery(complexId, businessDate) {
  return {
    key: `daySlots/${complexId}/${businessDate}`,
    createQuery: firestore =>
      query(
        collection(firestore, 'slots'),
        where('complexId', '==', complexId),
        where('businessDate', '==', businessDate),
      ),
  };
}

export async function fetchDaySlots({ firestore }, { complexId, businessDate }) {
  const { createQuery } = getDaySlotsQuery(complexId, businessDate);
  return (await getDocsFromServer(createQuery(firestore))).docs.map(parseSnapshot);
}
