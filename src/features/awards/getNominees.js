import { getFirstName, getInitials, normalizeSearchText } from '@five-side/functions/domain';

function getLabelCandidates({ id, displayName }, match, profiles) {
  const firstName = getFirstName(displayName);
  const lastInitial = [...getInitials(displayName)][1];
  const inviter = profiles.find(profile => profile.id === match.inviterByUserId[id]);
  const origin = inviter && `with ${getFirstName(inviter.displayName)}`;
  return [
    firstName,
    lastInitial ? `${firstName} ${lastInitial}.` : firstName,
    displayName,
    origin ? `${displayName} (${origin})` : displayName,
    `${displayName} (${match.joinedIds.indexOf(id) + 1})`,
  ];
}

/**
 * Returns `{ id, label, fullLabel }` for each player that `voterId` can pick. `label` is the
 * shortest form that no other nominee shares: "Tom", "Tom G.", "Tom Gray", "Tom Gray (with Ines)",
 * or the name with its roster position. `fullLabel` is at least the full name.
 */
export function getNominees(match, profiles, voterId) {
  const nominees = profiles.filter(profile => profile.id !== voterId && !profile.isDeleted);
  const candidateLists = nominees.map(nominee => getLabelCandidates(nominee, match, profiles));

  function isUnique(candidate, candidateIndex) {
    const text = normalizeSearchText(candidate);
    return (
      candidateLists.filter(other => normalizeSearchText(other[candidateIndex]) === text).length ===
      1
    );
  }

  return nominees.map(({ id, displayName }, index) => {
    const label = candidateLists[index].find(isUnique);
    return { id, label, fullLabel: label.startsWith(displayName) ? label : displayName };
  });
}
