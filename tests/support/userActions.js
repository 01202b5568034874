import { formatCalendarDate } from '@five-side/functions/domain';
import { seedAppInvite } from '../../dev/factories/appInvites.js';
import {
  getLocalTime,
  seedBookableSlot,
  seedCommunityLink,
  seedFriendship,
  seedMatch,
} from '../../dev/factories/index.js';
import { readCollection } from './database.js';

async function countDocuments(path, filters) {
  return (await readCollection(path, filters)).length;
}

function countNotifications({ id }) {
  return countDocuments(`profiles/${id}/notifications`);
}

async function openMatchAction(app, match, label) {
  await app.navigate('MatchDetail', { matchId: match.id });
  await app.press('Match options');
  await app.press(label);
}

/**
 * The main actions that call a function. Each takes `{ user, otherUser }`, where `user` is a
 * manager, seeds its data and returns:
 * - `open(app)`, which goes as far as the last press, and `submitLabel`, the label to press;
 * - `findResult(app)`, which goes from Home to the element that shows the action's result;
 * - `countEffects()`, which resolves to 1 after the action has taken effect exactly once.
 */
export const USER_ACTIONS = {
  async 'booking a slot'({ user }) {
    const { slot } = await seedBookableSlot();
    return {
      async open(app) {
        await app.navigate('BookingConfirm', { slot });
        await app.type(/^Match title/, 'Derby');
      },
      submitLabel: 'Confirm',
      findResult: app => app.findByText(/Derby/i),
      countEffects: () => countDocuments('matches', { organiserId: user.id, title: 'Derby' }),
    };
  },

  async 'inviting a friend'({ user, otherUser }) {
    await seedFriendship(user, otherUser);
    const match = await seedMatch({ organiser: user });
    return {
      async open(app) {
        await app.navigate('InvitePicker', { matchId: match.id });
        await app.press(otherUser.displayName);
      },
      submitLabel: 'Send 1 invitation',
      async findResult(app) {
        await app.navigate('MatchDetail', { matchId: match.id });
        return app.findByText(/No reply yet/);
      },
      countEffects: () => countNotifications(otherUser),
    };
  },

  async 'accepting an invitation'({ user, otherUser }) {
    await seedMatch({ organiser: otherUser, invited: [user] });
    return {
      open: app => app.findByLabelText('Accept'),
      submitLabel: 'Accept',
      findResult: app => app.findByLabelText(/^Open match at/),
      countEffects: () => countNotifications(otherUser),
    };
  },

  async 'leaving a match'({ user, otherUser }) {
    const match = await seedMatch({ organiser: otherUser, joined: [user] });
    return {
      open: app => openMatchAction(app, match, 'Leave match'),
      submitLabel: 'Leave',
      findResult: app => app.findByText('No matches yet'),
      countEffects: () => countNotifications(otherUser),
    };
  },

  async 'cancelling a match'({ user, otherUser }) {
    const match = await seedMatch({ organiser: user, joined: [otherUser] });
    return {
      async open(app) {
        await openMatchAction(app, match, 'Cancel match');
        await app.findByText('Cancel this match?');
      },
      submitLabel: 'Cancel match',
      findResult: app => app.findByLabelText(/^Open match at .*cancelled$/),
      countEffects: () => countNotifications(otherUser),
    };
  },

  async 'sending a friend request'({ user, otherUser }) {
    await seedCommunityLink(user, otherUser);
    return {
      async open(app) {
        await app.press('Friends');
        await app.press('Community');
      },
      submitLabel: `Add ${otherUser.displayName} as a friend`,
      async findResult(app) {
        await app.press('Friends');
        return app.findByText('Sent requests');
      },
      countEffects: () => countNotifications(otherUser),
    };
  },

  async 'accepting an invite code'({ otherUser }) {
    const code = await seedAppInvite({ inviter: otherUser });
    return {
      async open(app) {
        await app.navigate('InviteCode', { code });
        await app.findByLabelText('Accept invite');
      },
      submitLabel: 'Accept invite',
      async findResult(app) {
        await app.press('Friends');
        return app.findByText('1 friend · 0 players met');
      },
      countEffects: () => countNotifications(otherUser),
    };
  },

  async 'editing the profile'({ user }) {
    return {
      async open(app) {
        await app.navigate('EditProfile');
        await app.type('Your name', 'Samuel Carter');
      },
      submitLabel: 'Save',
      findResult: app => app.findByText('Hi, Samuel'),
      countEffects: () => countDocuments('profiles', { id: user.id, displayName: 'Samuel Carter' }),
    };
  },

  async 'marking a match as played'({ user, otherUser }) {
    const { complex, pitch } = await seedBookableSlot({ managerId: user.id, isPartner: true });
    const startsAt = getLocalTime(-1, 19);
    const { businessDate } = await seedMatch({ organiser: otherUser, complex, pitch, startsAt });
    return {
      async open(app) {
        await app.press('Manager console');
        await app.press(formatCalendarDate(businessDate, 'dddd D MMMM'));
      },
      submitLabel: /^Mark played/,
      async findResult(app) {
        await this.open(app);
        return app.findByText('Played');
      },
      countEffects: () =>
        countDocuments('loyaltyBalances', { userId: otherUser.id, points: complex.pointsPerMatch }),
    };
  },
};
