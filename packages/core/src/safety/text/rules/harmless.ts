import { CHAT_APP, MEDIA } from './contact'
import { upTo } from './vocabulary'

const APP = `(${CHAT_APP}|${MEDIA})`

/**
 * Trade talk has few subjects, so the rules refuse some words outright, such as "secret" and "picture". These are the items,
 * game talk and refusals that hold such a word. They are blanked before the rules are tried.
 */
export const HARMLESS_PHRASES = [
  'selfie (stick|sticker)|hamster selfie|picture necklace|busy body|ugly holiday|love (birds?|letter)|snap dragon',
  '(instant|tripod) camera|camera hat|school house|birthday (butterfly|butterflies|cake|party (hat|horn)|confetti|cupcake|hat)',
  // "Family", "guardian", "momma" and "mummy" are all read as "parents".
  'chest monster|pretty please|messenger bag|parents (car|lions?|moose|spider|cat)|(join|to) your parents(?=\\s(for|in game))',
  'age (up|ups|pots?|potions?)|school (tasks?|needs?|quest)|private (servers?|house|trade)|(joins|inventory|profile|server) (is|are) private',
  'secret (talent|rooms?|eggs?|pets?|area|spot|door|cave|badge|items?|santa|code|location|shop|update)|no secret',
  '(profile|the|its|wrong|item|pet) picture(?!\\sof (you|me))|picture (perfect|frame)|picture (for |as )?proof',
  'call (it|that|this|them|her|him|off|dibs)|(good|close|your|my|tough|bad|right|last) call|the text|zoom (in|out)|(busy|friend|friends) irl|irl (friends?|stuff|money)',
  '(oh|aw|aww|ah|in a|ginger) snap|snap (it|that|them|this|those) up',
  'insta (accept|decline|yes|no|win|lose|trade|deal|buy|sell|grow|age|neon|take|pass|add|w|l|[a-z]{2,12}(ed|ing))',
  `(dont (have|use|do|got)|not allowed( to (have|use)| on)?|no|not on) ${CHAT_APP}( or ${CHAT_APP})?`,
  `(saw|seen|heard|read|said|says|announced|leaked|trending|viral) ${upTo(4)}(on|in|a) (the )?${APP}|${APP} (made|says|trend|hype)`,
]
