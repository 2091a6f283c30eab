import { createSpeller, type Spellings } from './spellings'

export const SCAM_KINDS = [
  'goFirst',
  'addAfter',
  'failTrade',
  'fakeStaff',
  'outsideTrade',
  'borrow',
  'middleman',
  'makeNeon',
  'account',
] as const
export type ScamKind = (typeof SCAM_KINDS)[number]

const SPELLINGS: Spellings = {
  you: 'u yu ya yuo',
  your: 'ur yur youre',
  first: '1st frist fist firts frst ferst furst',
  trust: 'trus turst truts',
  trade: 'trades trading traid trad trde tarde',
  after: 'aftr afta afer afterwards later l8r',
  give: 'giv gib gve',
  'give me': 'gimme gimmie',
  will: 'wil',
  ill: 'il ima imma',
  then: 'than thn',
  robux: 'robucks robuks robuxs bobux rbx rbux',
  password: 'pasword passward passwrd',
  account: 'acc acct acount',
  borrow: 'borow barrow',
  duplicate: 'dupe dup',
  for: '4',
  middleman: 'midman middlemen midleman',
  them: 'em',
}

const spell = createSpeller(SPELLINGS, ['go'])

/** The text's clauses, each as plain words with single spaces. */
const clausesOf = (text: string): string[] =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’`\u200b-\u200d\u2060\ufeff]/g, '')
    .replace(/\$ ?\d+|\d+ ?\$/g, ' usd ')
    .split(/[!?;,\n]|\.(?!\d)|\bbut\b/)
    .map((clause) => (clause.match(/[a-z0-9]+/g) ?? []).map((typed) => spell(typed) ?? typed).join(' '))

const FEW_WORDS = '(\\w+ ){0,6}'
const I_WILL = '(ill|i will|i can|i promise to|im gonna)'
const OUTSIDE =
  '(robux|usd|dollars|real money|irl money|v ?bucks|gift ?cards?|nitro|mm2|murder mystery|royale? high|blox ?fruits?|pet sim|ps99|grow a garden|da hood)'
/** What traders send each other before or after a trade, other than pets. */
const NOT_PETS =
  '(?!( \\w+){0,3} (offers?|request|req|name|user|username|ign|list|invite|message|card|answer|values?|rating|stars)\\b)'
const THEIRS = '(it|them|yours|your( \\w+){1,3})'
const STAFF = '(admin|mod|moderator|staff|dev|developer)'

const LINES: Record<ScamKind, string[]> = {
  goFirst: [
    'you ((have to|need to|gotta|must|should|can|just|will) )?go(ing)? first',
    '^(ok |okay |no |but |pls )?you first( pls| please| ok)?$',
    `(give|send|gift) (me )?(it|them|yours|your|the)${NOT_PETS} ${FEW_WORDS}first`,
    'you (give|send|gift) first',
    'trust ?(trades?|test|game)',
    `${I_WILL} give (it|them) (right )?back`,
  ],
  addAfter: [
    `${I_WILL} (add(?! you (after|as|on|in))|give|send|pay)${NOT_PETS} ${FEW_WORDS}(after(?! (school|dinner|lunch|class|work|homework|i (eat|finish|get|join)))|(next|second|2nd|another) trade)`,
    'rest (after|(in |on )?(the |a )?(next|second|2nd|another) trade)',
    `accept ${FEW_WORDS}${I_WILL} add`,
  ],
  failTrade: ['fail(ed)? ?trade', 'trade (will|is gonna|gonna) fail', 'make (it|the trade) fail'],
  fakeStaff: [
    `(im|i am) (an? |the )?(real |official )?(adopt me |roblox )?${STAFF}(?! (in|on|of|for|at) (a|my))`,
    'i work (for|at) (adopt me|roblox|uplift)',
    `my (dad|mom|mum|uncle|brother|sister) (works (for|at)|owns|made) (adopt me|roblox|uplift)`,
    `or (you will|youll|ull|you) (be|get) banned`,
  ],
  outsideTrade: [
    'cross ?trade',
    '(paypal|cash ?app|venmo|zelle)',
    `(sell|selling|pay|paying|give you|offering|lf|free) (my |your |some |you |with |in |for |\\d+k? ){0,3}${OUTSIDE}`,
    `for (my |your |some |\\d+k? ){0,2}${OUTSIDE}`,
    `${OUTSIDE} (\\w+ )?for (your|my|adopt me|pets)`,
  ],
  borrow: [
    '(can i|let me|lemme|could i) (borrow|hold) (your|it|them|ur)',
    `(${I_WILL}|let me|lemme) (duplicate|double|clone) (your|it|them|pets|any)`,
    '(duplicate|duplication|duping) (glitch|hack)',
  ],
  middleman: [
    '(be|is|as|use|using|get|need|im|am|have|know|can|will|ill) (the |a |our |your |my )?(trusted |good |legit )?middle ?man',
    '(be|use|as) (the|a|our|your) mm',
    'middle ?man (will|can|holds?)',
    '(friend|brother|sister|cousin) (can|will|could) hold (the|both|our|your|them|it)',
  ],
  makeNeon: [
    `(give|lend|send|trade) me ${FEW_WORDS}${I_WILL} ((make|turn) ${FEW_WORDS}(neon|mega)|(neon|age|grow|level) ${THEIRS})`,
    `(${I_WILL}|let me|lemme) (make|turn) (yours|your( \\w+){1,3}) (into )?(a )?(neon|mega)`,
    `(${I_WILL}|let me|lemme) ((make|turn) ${THEIRS} (into )?(a )?(neon|mega)|(age|grow|level) (up )?${THEIRS}( up)?) for (you|free)`,
  ],
  account: [
    '(whats|what is|give me|tell me|send me|send|need) your (roblox |account )?(password|pass|login|cookie|2fa|pin|(sign in|verification) code)',
    'log ?(in|into|in to|on|onto) (to )?your account',
  ],
}

const PATTERNS = SCAM_KINDS.map((kind) => ({ kind, pattern: new RegExp(`\\b(${LINES[kind].join('|')})\\b`) }))

/** Honest traders name these scams too, to turn them down: "no trust trades", "I don't cross trade". */
const REFUSAL_BEFORE =
  /\b(not|never|dont|wont|cant|nobody|beware|avoid|hate|stop)\b(?! (worry|be scared|a scam|scam|lying|kidding))( \w+){0,5} $|\bno ((trust|cross|fail) trade |or |and )*$/
const REFUSAL_AFTER = /^ (is|are) (an? |always |all )?(scams?|banned|not allowed|against)/
/** "I bought it for 500 robux" tells of a price, and offers nothing. */
const PURCHASE_BEFORE = /\b(bought|got|paid|was|costs?|saving|shop)( \w+){0,5} $/
const ASKS_THE_OTHER = /^(you|give|send) /

const isHarmless = (clause: string, { 0: line, index }: RegExpExecArray): boolean => {
  const before = clause.slice(0, index)
  // "no you go first" and "im not going you go first" still ask for it.
  if (ASKS_THE_OTHER.test(line)) return /\b(never|dont|wont|not)( ask| let| make| have| to)* $/.test(before)
  if (line.startsWith('for ') && PURCHASE_BEFORE.test(before)) return true
  return REFUSAL_BEFORE.test(before) || REFUSAL_AFTER.test(clause.slice(index + line.length))
}

/** The well-known scam that a note or a message sounds like, if any. */
export const findScamLine = (text: string): ScamKind | null => {
  const clauses = clausesOf(text)
  const found = PATTERNS.find(({ pattern }) =>
    clauses.some((clause) => {
      const match = pattern.exec(clause)
      return match !== null && !isHarmless(clause, match)
    })
  )
  return found?.kind ?? null
}
