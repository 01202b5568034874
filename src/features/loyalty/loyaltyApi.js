import { collection, orderBy, query, where } from 'firebase/firestore';

/** A query rather than one document per complex, because the rules deny reading an absent balance. */
export function getLoyaltyBalancesQuery(userId) {
  return {
    key: `loyaltyBalances/${userId}`,
    createQuery: firestore =>
      query(collection(firestore, 'loyaltyBalances'), where('userId', '==', userId)),
  };
}

export function getLoyaltyHistoryQuery(userId) {
  return {
    key: `loyaltyHistory/${userId}`,
    pageSize: 20,
    createQuery: firestore =>
      query(
        collection(firestore, 'loyaltyLedger'),
        where('userId', '==', userId),
        orderBy('createdAt', 'desc'),
      ),
  };
}
