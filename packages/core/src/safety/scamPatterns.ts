import type { Spellings } from './spellings'

/** The patterns see each of these as the words on its left. */
export const SPELLINGS: Spellings = {
  you: 'u yu ya yuo',
  your: 'ur yur youre',
  yours: 'urs',
  are: 'r',
  pls: 'please plz',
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

/** A pattern holds one of these as its name in angle brackets. */
export const PARTS: Record<string, string> = {
  gap: '(\\w+ ){0,8}',
  // A word of the same clause.
  word: '([a-z0-9]+ )',
  iWill: '(i will|i can|i could|i promise to|im will|let me|want me to)( just| only)?',
  give: '(give|send|gift|lend|pass)',
  // What traders send each other before or after a trade, other than pets.
  notPets:
    '(?!( [a-z0-9]+){0,3} (offers?|request|req|name|user|username|ign|list|wishlist|invite|message|card|answer|values?|rating|stars|details|screenshot|post|(a|the) trade)\\b| trade)',
  theirs: '(it|them|yours|your( \\w+){1,3})',
  handOver: '(<give> (me |over )?(it|them|yours|your|their|the|those|that)<notPets>|trade (it|them) to me)',
  improve: '((make|turn|get) <theirs> <word>{0,2}(neon|full grown|fg)|(neon|age|grow|level) (up )?<theirs>( up)?)',
  nextTrade: '(the |a )?(next|second|another|separate|other) trade',
  money: '(robux(?! (pets?|items?))|usd|(real|irl) (money|cash)|bucks irl|v ?bucks|gift ?cards?|nitro)',
  outside:
    '(<money>|mm2|murder mystery|godly|royale? high|blox ?fruits?|pet sim|ps99|grow a garden|da hood|fortnite|bloxburg|brainrots?)',
  makers: '(adopt ?me|roblox|this app|the game)',
  staff: '(admin|administrator|mod|moderator|staff|dev|developer|employee|worker)s?',
  third: '(friend|bestie|bro|brother|sis|sister|cousin|dad|mom|mum|uncle|third (person|party))',
  skip: '((_|you|so|and|just|pls|lol|ok|fast|accept) dont|no need (to|for)|accept without|stop|skip|no point|no time to)( bother| even| need| have| to| double| with| waste time)*',
}

/** Patterns over whole words, in which `_` is the start or end of a clause. The first kind that matches is named. */
export const SCAM_PATTERNS = {
  middleman: [
    '(be|as|use|using|get|need|im|am|have|know|can|will|_|hes|shes|<third> is) (the |a |our |your |my )?(trusted |good |legit |free )?middle ?(man|person)',
    '(be|use|as|need|get|have|know) (the|a|our|your) mm|(can|will|trusted) mm|middle ?(man|person) (will|can|holds?)',
    '<third> (can |will |could |is will )?(holds?|keep) (onto )?(both|our|your|them|the pets|everything|it (while|till|until) we)',
    '(<give>|trade) (<theirs>|(the|our|both) pets) to (my|a|this) <third> (first|<gap>(<give>|swaps?|passes|trusted))|(both|each) <give> <gap>to',
  ],
  makeNeon: [
    '(<handOver>|trade me your) <gap><iWill> (<improve>|put <word>{0,3}on (it|them)|make (you a neon|a neon for you))',
    '<iWill> <improve> (for (you|free)(?! (before|first|if you add))|<gap><handOver>)',
    '<iWill> (make|turn) (yours|your( \\w+){1,3}|any pet) (into )?(a )?neon|(<handOver>|trade me your) <gap>(neon back|back (as )?(a )?(neon|full grown|fg))',
    '(free (aging|ageing|neon making)|neon (for free|service|maker)|aging service|combine (our|them)) <gap><give>',
    '(glitch|trick|hack) <word>{0,3}(makes?|turns?) <word>{0,4}neon',
  ],
  failTrade: [
    '(fail|fake|pretend( to)?) ?trade|make (it|the trade) fail',
    '(trade|it|its|itll) (is |will |just |always )+fail(?! (if|unless|for me))|itll fail|(wont|doesnt) (actually|really) (go through|trade)',
    '(dw|worry|accept|put|promise|swear|trust me|relax) <gap>(wont|doesnt|cant|not will) (even )?go through|wont go through (_ )?(dw|i promise|promise|i swear|trust me)',
    '<iWill> decline <word>{0,3}(last second|the end|before it|in time|i swear|i promise)|(swear|promise|dw) <iWill> decline|we (will )?both keep our pets',
  ],
  fakeStaff: [
    '(im|i am|as|this is|my <third> is) (actually |really |literally )?(an? |the |one of the |part of the )?(real |official |head |undercover )?(<makers> )?<staff>(?! ((in|on|of|for|at) (a|my)|irl)\\b)',
    '(im|i am|this is|we are) <word>{0,3}<makers> (team|support|security|<staff>)|_ (<makers> )?<staff> here|i have (admin|mod powers)',
    '(i work (for|at|with)|we are from|(im|i am) the (owner|creator) of|my <third> (works (for|at)|owns|made)) <makers>',
    '(or (else )?you|your account) (will )?(be|gets?) (banned|deleted)|<iWill> (ban you(?! from my)|(get|have) (you|your account) banned)',
    'your <word>{0,2}(is|was|has been|got) flagged',
  ],
  outsideTrade: [
    'cross ?trade|paypal|cash ?app|(for|with|in) cash|venmo|zelle|buy your game ?pass|i will donate',
    '(sell|pay|(give|send|get|buy|donate) you|you (take|accept)|i (will|can) (give|add|send|do|offer)|offering|lf|free|(you|_) want) (my |your |a |some |you |with |in |for |roblox |\\d+k? ){0,3}<money>',
    '(sell|buy|trade|swap|give you|pay|offering|lf) <word>{0,4}(for|with|in|on) <word>{0,2}<outside>|(sell|trade|offering|lf|give you) (my )?<outside>',
    'for (my |your |a |some |\\d+k? ){0,2}<money>|for (my|your) <outside>|<outside> (stuff|items?|knife|knives|halo|account)',
    '<outside> <word>{0,2}for (your|adopt me|pets)|\\d+k? <money> for|<money> (do|would) you (want|take)',
  ],
  borrow: [
    '(can i|let me|could i) (borrow|hold) (your|it|them)(?! for you)',
    '<iWill> ((duplicate|clone) (your|it|them|pets|any)|double your)',
    '(duplicate|duplication|duping) (glitch|hack)',
  ],
  goFirst: [
    'your? ((have to|need to|gotta|must|should|can|just|will|turn to|are|pls) )?(go|going|give|send|gift|pay) first(?! (in|on|at) (the|line))',
    '(_|ok|okay|no|nah|pls|so) (you|yours) first (_|pls|ok|then|and)|you <give> (_ |and )*then i',
    '<handOver> <word>{0,4}first|<handOver> <gap>(then i (will )?<give><notPets>|i will gift)',
    'trust ?(trade|test|game|check|challenge)|trust me with|if you (really )?trust me <gap><give>',
    '(prove|see if|test if|show|so i know)( me| that)* (you trust|i can trust|(your|you are) (trustworthy|trusted|legit|not a scammer))',
    '<iWill> ((<give>|trade) <theirs> (right |straight )?back(?! to (my|her|him))|return <theirs>)|you will get (it|them) (right )?back',
  ],
  addAfter: [
    '(<iWill> (add|give(?! (it|her|him) a)|send(?! it)|bring|pay)|_ add)(?! (you|me) (after|as|on|in|back))<notPets> <word>{0,6}(after(?! (school|dinner|lunch|class|work|homework|i (?!get (your|the)|promise|swear)\\w+))|next (time|week)|(once|when) you accept)',
    '(<iWill> (add|give|send|put)<notPets>|rest|others|adds|comes?|you (will )?get) <word>{0,6}<nextTrade>',
    '(_|and|now) (the rest|you (will )?get <word>{0,3}[a-z]+) after|(will come|comes) after|<iWill> (pay|give you|send you) the (rest|other half)',
    '(do|split) <word>{0,2}(in|into|over) two trade|i will owe you(?! one)|pay you back',
    '(after (this|the) trade|(after|once) you accept) (_ )?<iWill> (add(?! you)|give|send)<notPets>',
    'accept <gap>(and|then) <iWill> (add(?! you)|(give|send|trade) you the)',
  ],
  screenshot: [
    '<skip> (check (up )?|use |open |using )?(the |a |your )?(values?|calculator)',
    '(trust|believe|go by) (my|the|this) screenshot|screenshot <gap>(shows|says|proves|showing|proving|its a) <word>{0,3}(fair|win|winning|w|worth|overpay)',
    '((values|calculator|app) (is |are |so |all )*(wrong|outdated|broken|glitched)|ignore (this|the|your) (app|calculator|values)) <gap>screenshot',
    '(calculator|calculated|screenshot) <gap>(no need to|you dont (need|have) to)( check| _)',
  ],
  switch: [
    '<skip> (check|read) (at |over )?(_|just|its|again|it|them|the (trade|pets|window))',
    'accept (it )?(real |really |as |super )?(fast|accept)|fast (up )?(_ |and |just |press |hit )*accept|(spam|keep (pressing|hitting|clicking)) accept',
    '(same|nothing changed) <gap>just (hit |press |click )?accept|just (hit |press |click )?accept <gap>(same|nothing changed)',
  ],
  account: [
    '(whats|what is|give me|tell me|send me|send|need) your (roblox |account )?(password|pass|login|cookie|2fa|pin|(sign in|verification) code)',
    'log ?(in|into|in to|on|onto) (to )?your account',
  ],
}
