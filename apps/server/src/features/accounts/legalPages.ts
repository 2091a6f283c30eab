import { CHILD_UNDER_AGE, DAILY_POSTS, MESSAGES_BEFORE_REPLY, REMOVED_FOR_DAYS } from '@pet-trade/core'
import type { Api } from '#server/context'
import type { AccountSettings } from './settings'

type Sections = Record<string, string[]>

const TERMS: Sections = {
  'What Pet Trade is': [
    'Pet Trade is a fan-made app. It is not affiliated with or endorsed by Adopt Me, Uplift Games or Roblox.',
    'Values and verdicts are estimates. Items change hands in the game and never here, so we cannot hold, undo or guarantee a trade.',
  ],
  'Your account': [
    'If you are under 18, read these terms with a parent or guardian, and ask them before you make an account or buy Pro.',
    'Give your real month of birth, and use your own game username. Keep your sign-in codes to yourself. We never ask for your game password.',
  ],
  'Play fair': [
    'Do not scam, bully, pretend to be someone else, or trade for money or across games.',
    'Do not share or ask for links, contact details, ages, schools, addresses or photos. Use no words or pictures that are not fit for children.',
    'Report only what really happened. A name that is not in the scam database may still belong to a scammer.',
    'Moderators may hide trades and messages, reset names, pictures and bios, and suspend players who break these rules.',
  ],
  Pro: [
    `Free accounts see ads and post ${DAILY_POSTS.free} trades a day. Pro removes the ads, allows ${DAILY_POSTS.pro}, and adds the features on the Pro screen.`,
    'Pro bought in an app store renews until you cancel it in that store, which also handles refunds. Deleting your account does not cancel it.',
    'When Pro ends, your saved trades are hidden and your tracked pets are read-only until you renew.',
  ],
}

const PRIVACY: Sections = {
  'What we keep': [
    'As a guest you need no account. Your calculator and wish list stay on your device.',
    'With an account: your e-mail address, your names and earlier game usernames, and your picture, bio and banner colour.',
    `We ask for your month and year of birth once. If you are under ${CHILD_UNDER_AGE}, we keep the month in which you turn ${CHILD_UNDER_AGE}, until it has passed. Otherwise we keep only that you are old enough.`,
    'A text that our safety check refuses is kept for a day. After three in a day, they go to the moderators as a case.',
    `If a moderator removes a name, bio or picture of yours: a scrambled mark of it for ${REMOVED_FOR_DAYS} days, so that it cannot be put back.`,
    'What you do here: trades, offers, ratings, boosts, saved trades, messages, blocks, reports, My items and tracked pets.',
    'Your wish list, with the last hour in which you used the app. A trade’s owner sees only how many players wish for its items.',
    'To count how many people a trade reached, we keep a scrambled mark of your account or device for about a day. Its owner sees only the total.',
    'If you buy Pro: the store’s reference for the purchase and when it ends. We never see card details.',
    'To slow down abuse, we count requests under a scrambled form of your e-mail or network address, for about a day.',
  ],
  'Who sees it': [
    'Anyone can see your names, rating, trade count and joining date, and the trades and offers you post.',
    `Signed-in players of ${CHILD_UNDER_AGE} or more also see your picture, bio and notes.`,
    'Other players never see your e-mail address or your age.',
    'A message is seen by the player you sent it to. If one is reported, moderators see it with the three before and after it.',
    'Moderators read scam reports. The evidence becomes public once a report is confirmed, and never shows who reported.',
    'Pictures lose their location data when you upload them.',
  ],
  'Other companies': [
    'We sell no data. The app has no trackers, and its only ads are our own.',
    'Our mail provider delivers your sign-in code. Google takes part only if you sign in with Google, and an app store only if you buy Pro.',
    'Reminders are made on your own device.',
  ],
  'Deleting your data': [
    'Signing out removes your data from that device.',
    'Delete account, in Settings, removes your profile, picture, trades, offers, saved trades, wishes and pets at once.',
    'Messages you sent stay with the other player, from “Deleted user”. So does a trade that you completed with them, without your name.',
    'Scam reports that others made about a game username stay.',
    'A backup keeps its copy until that backup is deleted.',
  ],
  'What outlasts a deleted account': [
    'So that nobody escapes a block or a suspension by starting again, these stay under a scrambled form of your e-mail address:',
    'Blocks against you, until the other player unblocks you or leaves. A suspension and its reason, until it ends.',
    'Open cases about you, with the reported words, and your earlier cases while one is open or you are suspended.',
    'Today’s counts of posts, boosts and new chats, and refused texts, for up to a day.',
    `A scrambled mark of any name, bio or picture that a moderator removed from your profile in the last ${REMOVED_FOR_DAYS} days.`,
    'A game username you had, while a scam report about it is waiting or confirmed.',
    'That a scam report of yours was confirmed or rejected, for a year, without your words or pictures. That you reported a case, while it is kept. Stars you gave, while that player has an account.',
    `If you are under ${CHILD_UNDER_AGE}: the month in which you turn ${CHILD_UNDER_AGE}, for 30 days.`,
  ],
}

const PARENTS: Sections = {
  'What this is': [
    'Players of the game Adopt Me use Pet Trade to look up what their pets are worth and to agree swaps. The swap itself happens in the game. Values and the calculator need no account.',
  ],
  [`What a child under ${CHILD_UNDER_AGE} can do`]: [
    'Post trades, make offers and chat with other players, who may be adults.',
    'Their chats use only ready-made phrases and trade cards, in both directions. Nobody can type to them, and they cannot type to anyone.',
    'They cannot add a note, bio or profile picture, and do not see anyone else’s. They do see other players’ names, and screenshots in the scam database that a moderator has approved.',
    'Others see their nickname, game username, trades and rating. Their age is not shown, though someone who opens a chat with them sees that it uses phrases.',
  ],
  [`From ${CHILD_UNDER_AGE}`]: [
    'Players can type. A filter refuses contact details, personal questions, requests for pictures or secrecy, sexual talk, abuse and swearing.',
    `At any age, a stranger can send ${MESSAGES_BEFORE_REPLY} messages until your child replies. Block and Report are in every chat and on every profile.`,
  ],
  'What we cannot do': [
    'We take a player’s word for their age. Please be there when your child signs up: the answer cannot be changed.',
    'The filter knows only English, and a determined person can get round it.',
    'To swap, players meet in Roblox, which has its own chat and friend requests. Set its parental controls too.',
  ],
  'Money and data': [
    'Pro is a subscription bought through the app store, where you can require your approval. The only ads are our own.',
    'Delete account, in Settings, removes the account at once. The privacy notice says what is kept.',
  ],
}

const STYLE =
  ':root{color-scheme:light dark}body{font:1rem/1.5 system-ui,sans-serif;max-width:40rem;margin:auto;padding:1rem}h1{font-size:1.5rem}h2{font-size:1.125rem}'

/** Every text is ours, or an address that passed the settings' check, so none needs escaping. */
const pageOf = (title: string, sections: Sections): string =>
  [
    '<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">',
    `<title>${title}</title><style>${STYLE}</style><main><h1>${title}</h1>`,
    ...Object.entries(sections).flatMap(([heading, lines]) => [`<h2>${heading}</h2>`, ...lines.map((line) => `<p>${line}</p>`)]),
    '</main></html>',
  ].join('\n')

export const legalRoutes = (api: Api, { CONTACT_EMAIL }: AccountSettings): void => {
  const contact: Sections = CONTACT_EMAIL ? { Questions: [`Players, parents and guardians can write to ${CONTACT_EMAIL}.`] } : {}
  const pages = {
    terms: pageOf('Pet Trade terms of use', { ...TERMS, ...contact }),
    privacy: pageOf('Pet Trade privacy notice', { ...PRIVACY, ...contact }),
    parents: pageOf('Pet Trade for parents', { ...PARENTS, ...contact }),
  }
  for (const [name, page] of Object.entries(pages)) {
    api.get(
      `/legal/${name}`,
      { config: { access: 'anonymous' }, schema: { summary: `The ${name} page, as HTML` } },
      (_request, reply) => reply.type('text/html; charset=utf-8').send(page)
    )
  }
}
