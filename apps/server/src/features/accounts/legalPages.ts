import { DAILY_POSTS } from '@pet-trade/core'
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
    'Use your own game username. Keep your sign-in codes to yourself. We never ask for your game password.',
  ],
  'Play fair': [
    'Do not scam, bully, pretend to be someone else, or trade for money or across games.',
    'Do not share links, e-mail addresses, phone numbers, or pictures and words that are not fit for children.',
    'Report only what really happened. A name that is not in the scam database may still belong to a scammer.',
    'Moderators may hide trades and messages, and remove pictures and bios, that break these rules.',
  ],
  Pro: [
    `Free accounts see ads and post ${DAILY_POSTS.free} trades a day. Pro removes the ads, allows ${DAILY_POSTS.pro}, and adds the features on the Pro screen.`,
    'Pro bought in an app store renews until you cancel it in that store, which also handles refunds. Deleting your account does not cancel it.',
    'When Pro ends, your saved trades are hidden and your tracked pets are read-only until you renew.',
  ],
}

const PRIVACY: Sections = {
  'What we keep': [
    'As a guest you need no account. Your calculator stays on your device.',
    'With an account: your e-mail address, your names and earlier game usernames, and your picture, bio and banner colour.',
    'What you do here: trades, offers, ratings, boosts, saved trades, messages, blocks, reports and tracked pets.',
    'To count how many people a trade reached, we keep a scrambled mark of your account or device for a day. Its owner sees only the total.',
    'If you buy Pro: the store’s reference for the purchase and when it ends. We never see card details.',
    'To slow down abuse, we count requests under a scrambled form of your e-mail or network address, for about a day.',
  ],
  'Who sees it': [
    'Anyone can see your names, picture, bio, rating, trade count and joining date, and the trades and offers you post.',
    'Other players never see your e-mail address.',
    'A message is seen by the player you sent it to, and by moderators if it is reported.',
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
    'Delete account, in Settings, removes your profile, picture, trades, offers, saved trades and pets at once.',
    'Messages you sent stay with the other player, from “Deleted user”. Ratings you gave, and scam reports that a moderator confirmed, still count, without your name, words or pictures.',
    'Scam reports that others made about a game username stay.',
    'A backup keeps its copy until that backup is deleted.',
  ],
}

const STYLE = ':root{color-scheme:light dark}body{font:1rem/1.5 system-ui,sans-serif;max-width:40rem;margin:auto;padding:1rem}'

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
  }
  for (const [name, page] of Object.entries(pages)) {
    api.get(`/legal/${name}`, { config: { access: 'anonymous' } }, (_request, reply) =>
      reply.type('text/html; charset=utf-8').send(page)
    )
  }
}
