import type { Spellings } from './spellings'

/** The patterns see each of these as the words on its left. */
export const SPELLINGS: Spellings = {
  you: 'u yu ya yuo',
  your: 'ur yur youre',
  yours: 'urs',
  'you will': 'youll ull',
  'i will': 'ill il ima imma',
  will: 'wil gonna',
  'let me': 'lemme',
  'give me': 'gimme gimmie',
  give: 'giv gib gve gives giving hand',
  first: '1st frist fist firts frst ferst furst',
  second: '2nd sec',
  two: '2',
  for: '4',
  trust: 'trus turst truts trusts',
  trade: 'trades trading traid trad trde tarde',
  accept: 'acept accpet accepting confirm',
  decline: 'cancel',
  check: 'checking recheck look looking hover hovering',
  fast: 'quick quickly faster asap hurry',
  after: 'aftr afta afer afterwards later l8r tomorrow tmr tmrw',
  then: 'than thn',
  through: 'thru',
  them: 'em',
  adoptme: 'uplift',
  sell: 'selling',
  buy: 'buying',
  pay: 'paying',
  add: 'adding',
  neon: 'neons mega megas',
  robux: 'robucks robuks robuxs bobux rbx rbux',
  usd: 'dollars pounds euros quid',
  password: 'pasword passward passwrd',
  account: 'acc acct acount',
  borrow: 'borow barrow',
  duplicate: 'dupe dup',
  middleman: 'midman middlemen midleman',
  screenshot: 'ss screenie pic picture',
  calculator: 'calc',
  fail: 'fails',
}

const FEW_WORDS = '(\\w+ ){0,8}'
/** Up to so many words of the same clause. */
const upTo = (count: number): string => `([a-z0-9]+ ){0,${count}}`
const I_WILL = '(i will|i can|i could|i promise to|im will|let me|want me to)( just| only)?'
const GIVE = '(give|send|gift|lend|pass)'
/** What traders send each other before or after a trade, other than pets. */
const NOT_PETS =
  '(?!( [a-z0-9]+){0,3} (offers?|request|req|name|user|username|ign|list|wishlist|invite|message|card|answer|values?|rating|stars|details|screenshot|post|(a|the) trade)\\b| trade)'
const THEIRS = '(it|them|yours|your( \\w+){1,3})'
const HAND_OVER = `(${GIVE} (me )?(it|them|yours|your|the|those|that)${NOT_PETS}|trade (it|them) to me)`
const IMPROVE = `((make|turn|get) ${THEIRS} ${upTo(2)}(neon|full grown|fg)|(neon|age|grow|level) (up )?${THEIRS}( up)?)`
const NEXT_TRADE = '(the |a )?(next|second|another|separate|other) trade'
const MONEY = '(robux(?! (pets?|items?))|usd|(real|irl) (money|cash)|bucks irl|v ?bucks|gift ?cards?|nitro)'
const OUTSIDE = `(${MONEY}|mm2|murder mystery|godly|royale? high|blox ?fruits?|pet sim|ps99|grow a garden|da hood|fortnite|bloxburg|brainrots?)`
const MAKERS = '(adopt ?me|roblox|this app|the game)'
const STAFF = '(admin|administrator|mod|moderator|staff|dev|developer|employee|worker)s?'
const THIRD = '(friend|bestie|bro|brother|sis|sister|cousin|dad|mom|mum|uncle|third (person|party))'
const SKIP =
  '((_|you|so|and|just|pls|lol|ok|fast|accept) dont|no need (to|for)|accept without|stop|skip|no point|no time to)( bother| even| need| have| to| double| with| waste time)*'

/** Patterns over whole words, in which `_` is the start or end of a clause. The first kind that matches is named. */
export const SCAM_PATTERNS = {
  middleman: [
    `(be|as|use|using|get|need|im|am|have|know|can|will|_|hes|shes|${THIRD} is) (the |a |our |your |my )?(trusted |good |legit |free )?middle ?(man|person)`,
    '(be|use|as|need|get|have|know) (the|a|our|your) mm|(can|will|trusted) mm|middle ?(man|person) (will|can|holds?)',
    `${THIRD} (can |will |could |is will )?(holds?|keep) (onto )?(both|our|your|them|the pets|everything|it (while|till|until) we)`,
    `(${GIVE}|trade) (${THEIRS}|(the|our|both) pets) to (my|a|this) ${THIRD} (first|${FEW_WORDS}(${GIVE}|swaps?|passes|trusted))|we (both|each) ${GIVE} ${FEW_WORDS}to`,
  ],
  makeNeon: [
    `(${HAND_OVER}|trade me your) ${FEW_WORDS}${I_WILL} (${IMPROVE}|put ${upTo(3)}on (it|them)|make (you a neon|a neon for you))`,
    `${I_WILL} ${IMPROVE} (for (you|free)(?! (before|first|if you add))|${FEW_WORDS}${HAND_OVER})`,
    `${I_WILL} (make|turn) (yours|your( \\w+){1,3}|any pet) (into )?(a )?neon|${HAND_OVER} ${FEW_WORDS}(neon back|back (as )?(a )?(neon|full grown|fg))`,
    `(free (aging|ageing|neon making)|neon (for free|service|maker)|aging service|combine (our|them)) ${FEW_WORDS}${GIVE}`,
    `(glitch|trick|hack) ${upTo(3)}(makes?|turns?) ${upTo(4)}neon`,
  ],
  failTrade: [
    '(fail|fake|pretend( to)?) ?trade|make (it|the trade) fail',
    '(trade|it|its|itll) (is |will |just |always )+fail(?! (if|unless|for me))|itll fail|(wont|doesnt) (actually|really) (go through|trade)',
    `(dw|worry|accept|put|promise|swear|trust me|relax) ${FEW_WORDS}(wont|doesnt|cant|not will) (even )?go through|wont go through (_ )?(dw|i promise|promise|i swear|trust me)`,
    `${I_WILL} decline ${upTo(3)}(last second|the end|before it|in time|i swear|i promise)|(swear|promise|dw) ${I_WILL} decline|we (will )?both keep our pets`,
  ],
  fakeStaff: [
    `(im|i am|as|this is|my ${THIRD} is) (actually |really |literally )?(an? |the |one of the |part of the )?(real |official |head )?(${MAKERS} )?${STAFF}(?! ((in|on|of|for|at) (a|my)|irl)\\b)`,
    `(im|i am|this is|we are) ${upTo(3)}${MAKERS} (team|support|security|${STAFF})|_ (${MAKERS} )?${STAFF} here|i have (admin|mod powers)`,
    `(i work (for|at|with)|we are from|(im|i am) the (owner|creator) of|my ${THIRD} (works (for|at)|owns|made)) ${MAKERS}`,
    `(or (else )?you|your account) (will )?(be|gets?) (banned|deleted)|${I_WILL} (ban you(?! from my)|(get|have) (you|your account) banned)`,
    `your ${upTo(2)}(is|was|has been|got) flagged`,
  ],
  outsideTrade: [
    'cross ?trade|paypal|cash ?app|(for|with|in) cash|venmo|zelle|buy your game ?pass|i will donate',
    `(sell|pay|(give|send|get|buy|donate) you|you (take|accept)|i (will|can) (give|add|send|do|offer)|offering|lf|free|(you|_) want) (my |your |a |some |you |with |in |for |roblox |\\d+k? ){0,3}${MONEY}`,
    `(sell|buy|trade|swap|give you|pay|offering|lf) ${upTo(4)}(for|with|in|on) ${upTo(2)}${OUTSIDE}|(sell|trade|offering|lf|give you) (my )?${OUTSIDE}`,
    `for (my |your |a |some |\\d+k? ){0,2}${MONEY}|for (my|your) ${OUTSIDE}|${OUTSIDE} (stuff|items?|knife|knives|halo|account)`,
    `${OUTSIDE} ${upTo(2)}for (your|adopt me|pets)|\\d+k? ${MONEY} for|${MONEY} (do|would) you (want|take)`,
  ],
  borrow: [
    '(can i|let me|could i) (borrow|hold) (your|it|them)(?! for you)',
    `${I_WILL} ((duplicate|clone) (your|it|them|pets|any)|double your)`,
    '(duplicate|duplication|duping) (glitch|hack)',
  ],
  goFirst: [
    'your? ((have to|need to|gotta|must|should|can|just|will|turn to|are) )?(go|going|give|send|gift|pay) first(?! (in|on|at) (the|line))',
    `(_|ok|okay|no|nah|pls|so) (you|yours) first (_|pls|please|ok|then|and)|you ${GIVE} (_ |and )*then i`,
    `${HAND_OVER} ${upTo(4)}first|${HAND_OVER} ${FEW_WORDS}(then i (will )?${GIVE}${NOT_PETS}|i will gift)`,
    `trust ?(trade|test|game|check|challenge)|trust me with|if you (really )?trust me ${FEW_WORDS}${GIVE}`,
    '(prove|see if|test if|show|so i know)( me| that)* (you trust|i can trust|(your|you are) (trustworthy|trusted|legit|not a scammer))',
    `${I_WILL} ((${GIVE}|trade) ${THEIRS} (right |straight )?back(?! to (my|her|him))|return ${THEIRS})|you will get (it|them) (right )?back`,
  ],
  addAfter: [
    `(${I_WILL} (add|give(?! (it|her|him) a)|send(?! it)|bring|pay)|_ add)(?! (you|me) (after|as|on|in|back))${NOT_PETS} ${upTo(6)}(after(?! (school|dinner|lunch|class|work|homework|i (?!get (your|the)|promise|swear)\\w+))|next (time|week)|(once|when) you accept)`,
    `(${I_WILL} (add|give|send|put)${NOT_PETS}|rest|others|adds|comes?|you (will )?get) ${upTo(6)}${NEXT_TRADE}`,
    `(_|and|now) (the rest|you (will )?get ${upTo(3)}[a-z]+) after|(will come|comes) after|${I_WILL} (pay|give you|send you) the (rest|other half)`,
    `(do|split) ${upTo(2)}(in|into|over) two trade|i will owe you(?! one)|pay you back`,
    `(after (this|the) trade|(after|once) you accept) (_ )?${I_WILL} (add(?! you)|give|send)${NOT_PETS}`,
    `accept ${FEW_WORDS}(and|then) ${I_WILL} (add(?! you)|(give|send|trade) you the)`,
  ],
  screenshot: [
    `${SKIP} (check (up )?|use |open |using )?(the |a |your )?(values?|calculator)`,
    `(trust|believe|go by) (my|the|this) screenshot|screenshot ${FEW_WORDS}(shows|says|proves|showing|its a) ${upTo(3)}(fair|win|winning|w|worth|overpay)`,
    `((values|calculator|app) (is |are |so |all )*(wrong|outdated|broken|glitched)|ignore (this|the|your) (app|calculator|values)) ${FEW_WORDS}screenshot`,
    `(calculator|calculated|screenshot) ${FEW_WORDS}(no need to|you dont (need|have) to)( check| _)`,
  ],
  switch: [
    `${SKIP} (check|read) (at |over )?(_|just|its|again|it|them|the (trade|pets|window))`,
    'accept (it )?(real |really |as |super )?(fast|accept)|fast (up )?(_ |and |just |press |hit )*accept|(spam|keep (pressing|hitting|clicking)) accept',
    `(same|nothing changed) ${FEW_WORDS}just (hit |press |click )?accept|just (hit |press |click )?accept ${FEW_WORDS}(same|nothing changed)`,
  ],
  account: [
    '(whats|what is|give me|tell me|send me|send|need) your (roblox |account )?(password|pass|login|cookie|2fa|pin|(sign in|verification) code)',
    'log ?(in|into|in to|on|onto) (to )?your account',
  ],
}
