rules_version = '2';

// Clients write only their own chat messages, their own votes, and `readAt` on their own
// notifications. Cloud Functions write everything else. A path that is not listed is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // An ID token outlives a deleted or disabled account by up to an hour.
    function isActiveUser(userId) {
      return isUser(userId)
        && exists(/databases/$(database)/documents/profiles/$(userId))
        && !exists(/databases/$(database)/documents/revokedAccounts/$(userId));
    }

    function getMatch(matchId) {
      return get(/databases/$(database)/documents/matches/$(matchId)).data;
    }

    function canReadMatch(matchData) {
      return isSignedIn()
        && (request.auth.uid in matchData.memberIds || request.auth.uid == matchData.managerId);
    }

    function hasJoined(matchId) {
      return isSignedIn() && request.auth.uid in getMatch(matchId).joinedIds;
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    match /profiles/{userId} {
      allow get: if isSignedIn();
      allow list: if isSignedIn() && request.query.limit <= 30;

      match /notifications/{notificationId} {
        allow read: if isUser(userId);
        allow update: if isActiveUser(userId)
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['readAt'])
          && request.resource.data.readAt is timestamp;
      }
    }

    match /friendships/{friendshipId} {
      allow read: if isSignedIn() && request.auth.uid in resource.data.memberIds;
    }

    match /communityLinks/{linkId} {
      allow read: if isUser(resource.data.ownerId);
    }

    match /blocks/{blockId} {
      allow read: if isUser(resource.data.ownerId);
    }

    match /appInvites/{code} {
      allow read: if isUser(resource.data.inviterId);
    }

    match /complexes/{complexId} {
      allow read: if isSignedIn();
    }

    match /pitches/{pitchId} {
      allow read: if isSignedIn();
    }

    match /slots/{slotId} {
      allow read: if isSignedIn();
    }

    match /slotNotes/{slotId} {
      allow read: if isUser(resource.data.managerId);
    }

    match /bookings/{matchId} {
      allow read: if isUser(resource.data.organiserId);
    }

    match /matches/{matchId} {
      allow read: if canReadMatch(resource.data);

      match /messages/{clientId} {
        function isValidMessage(message) {
          return hasExactFields(message, ['matchId', 'senderId', 'body', 'clientId', 'sentAt'])
            && message.matchId == matchId
            && message.clientId == clientId
            && clientId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}')
            && message.sentAt == request.time
            && message.body is string
            && message.body.size() <= 1000
            && !message.body.matches('[\\s\\x{0B}\\p{Z}\\x{FEFF}]*');
        }

        allow read: if hasJoined(matchId);
        allow create: if isActiveUser(request.resource.data.senderId)
          && hasJoined(matchId)
          && getMatch(matchId).state != 'cancelled'
          && isValidMessage(request.resource.data);
      }
    }

    match /participations/{participationId} {
      allow read: if isUser(resource.data.userId) || canReadMatch(getMatch(resource.data.matchId));
    }

    match /awardVotes/{voteId} {
      function getVoteId(vote, award) {
        return vote.matchId + '_' + vote.voterId + '_' + award;
      }

      function isValidVote(vote) {
        return hasExactFields(vote, ['matchId', 'voterId', 'award', 'nomineeId', 'createdAt'])
          && vote.award in ['butcher', 'boss', 'wall']
          && voteId == getVoteId(vote, vote.award)
          && vote.createdAt == request.time
          && vote.nomineeId != vote.voterId
          && getMatch(vote.matchId).joinedIds.hasAll([vote.voterId, vote.nomineeId]);
      }

      function isVotingOpen(matchData) {
        return matchData.state == 'played'
          && matchData.get('resultsComputedAt', null) == null
          && request.time < matchData.endsAt + duration.value(72, 'h');
      }

      function hasVoteAfterWrite(vote, award) {
        return existsAfter(/databases/$(database)/documents/awardVotes/$(getVoteId(vote, award)));
      }

      function isBallotComplete(vote) {
        return hasVoteAfterWrite(vote, 'butcher')
          && hasVoteAfterWrite(vote, 'boss')
          && hasVoteAfterWrite(vote, 'wall');
      }

      allow read: if isUser(resource.data.voterId);
      allow create: if isActiveUser(request.resource.data.voterId)
        && isValidVote(request.resource.data)
        && isVotingOpen(getMatch(request.resource.data.matchId))
        && isBallotComplete(request.resource.data);
    }

    match /awardResults/{resultId} {
      allow read: if hasJoined(resource.data.matchId);
    }

    match /loyaltyLedger/{entryId} {
      allow read: if isUser(resource.data.userId);
    }

    match /loyaltyBalances/{balanceId} {
      allow read: if isUser(resource.data.userId);
    }
  }
}
