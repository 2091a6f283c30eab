export const SCAM_KINDS = ['goFirst', 'addAfter', 'failTrade', 'fakeStaff', 'outsideTrade', 'borrow', 'account'] as const
export type ScamKind = (typeof SCAM_KINDS)[number]

/** Each word, then the ways players type it. */
const SPELLINGS: Record<string, string> = {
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
}

const WORDS = new Map(
  Object.entries(SPELLINGS).flatMap(([word, typed]) => [word, ...typed.split(' ')].map((one) => [one, word] as const))
)
const DIGIT_LETTERS: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's' }

const plainWord = (typed: string): string => {
  const lettered = /[a-z]/.test(typed) ? typed.replace(/[01345]/g, (digit) => DIGIT_LETTERS[digit]!) : typed
  const unstretched = lettered.replace(/(.)\1+/g, '$1')
  return WORDS.get(typed) ?? WORDS.get(lettered) ?? WORDS.get(unstretched) ?? (/^g[o0]+$/.test(typed) ? 'go' : typed)
}

/** The text's clauses, each as plain words with single spaces. */
const clausesOf = (text: string): string[] =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’`\u200b-\u200d\u2060\ufeff]/g, '')
    .replace(/\$ ?\d+|\d+ ?\$/g, ' usd ')
    .split(/[!?;,\n]|\.(?!\d)|\bbut\b/)
    .map((clause) => (clause.match(/[a-z0-9]+/g) ?? []).map(plainWord).join(' '))

const FEW_WORDS = '(\\w+ ){0,6}'
const I_WILL = '(ill|i will|i can|i promise to|im gonna)'
const OUTSIDE =
  '(robux|usd|dollars|real money|irl money|v ?bucks|gift ?cards?|nitro|mm2|murder mystery|royale? high|blox ?fruits?|pet sim|ps99|grow a garden|da hood)'
const STAFF = '(admin|mod|moderator|staff|dev|developer)'

const LINES: Record<ScamKind, string[]> = {
  goFirst: [
    'you ((have to|need to|gotta|must|should|can|just|will) )?go(ing)? first',
    '^(ok |okay |no |but |pls )?you first( pls| please| ok)?$',
    `(give|send|gift) (me )?(it|them|yours|your|the)(?! (offer|request|name|username|list)) ${FEW_WORDS}first`,
    'you (give|send|gift) first',
    'trust ?(trades?|test|game)',
    `${I_WILL} give (it|them) (right )?back`,
  ],
  addAfter: [
    `${I_WILL} (add|give|send|pay) ${FEW_WORDS}(after(?! (school|dinner|lunch|class|work|homework|i (eat|finish|get|join)))|(next|second|2nd|another) trade)`,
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
