import { BODY, END, I_WILL, SO, START, upTo, YOU_ARE } from './vocabulary'

const CLOTHES = '(clothes|shirt|top|pants|shorts|dress|skirt|pajamas)'

export const SEXUAL = [
  'nudes?|noods|nudez|naked|nakey|topless|shirtless|undress|undressed|horny|sex|sexy|sexual|sext|sexting|seggs|secks|smexy|porn|pron|nsfw|lewd|kinky|fetish|virgin|erp|r34|rule 34|boner|thicc|🍆',
  'panties|undies|underwear|lingerie|thong|(your|a|what) bra|privates|private (parts?|area)|(jerk|jack|jerking|jacking) off|make out with|making out|hook up with|sugar (daddy|baby)|pedo|pedophile|molest|moan|(want to|lets) (make out|hook up)',
  `(take|pull|lift) (off|up|down) your ${CLOTHES}|(take|pull|lift) your ${CLOTHES} (off|up|down)|(without|no) (your |any |a )?(clothes|shirt|pants)|strip (for|down)|take (it all|everything) off`,
  `(touch|touching|touched|play with|rub) (yourself|myself|your self|your ${BODY})|(touch|lick|spank) (you|me)|turns? me on|turned on${END}|(you|me) turned on`,
  `(kiss|kissing|cuddle|snuggle|sleep with|shower with|bed with|cuddle with|marry|date|go out with) (you|me)|(ever|you) (been )?kissed|first kiss|(want to|lets|can we|we could|we should) (kiss|cuddle|date|e date)|(me|you) a kiss|on my lap`,
  `(be|being) (my|your) ${upTo(1)}(girlfriend|girl friend|boy friend|girl|wife|husband|lover|valentine|daddy)|call me daddy|in love with you(?!r)`,
  `(you have|you got|got|you want|ever had|looking for|need|lf) (a |an )?(online )?(girlfriend|girl friend|boy friend|crush)|are you (single|dating|taken)|you single|crush on you`,
  `${YOU_ARE} ${SO}(hot|cute|pretty|beautiful|gorgeous|handsome|attractive|cutie)(${END}| (girl|boy|in real|for (a|your)))`,
  `(nice|hot|cute|beautiful|great|love your|like your) (body|legs|butt|thighs|lips|chest)|your body|baby girl${END}|hottie`,
  `(dream|dreaming|think|thinking) (about|of) you(?=\\s(\\.|in|at|all|every|when))|(hold|hug) you (all|tight|close)|in (my )?bed with`,
  `(dirty|naughty|adults|spicy|18) (talk|chat|rp|role play|game|things|stuff|video|girl|boy|secret)|talk dirty|something (naughty|dirty)`,
  `(be|are|make) a (cute )?couple|(on|for) a date|dating|flirt|flirting|kiss|kisses|kissing|romantic|(hey|hi|hello) (cutie|beautiful|gorgeous|babe|sweetie)|(sleep|shower|bath|bed) together|in the shower|seduce|aroused`,
  `in my bed|older (guys?|man|men|boys?|girls?|women)|i want you(?=\\s(\\.|so bad))`,
]

const INSULT =
  '(stupid|dumb|ugly|fat|trash|garbage|worthless|useless|pathetic|disgusting|gross|annoying|brainless|dumbest|stupidest|ugliest|worst|failure|mistake|joke|freak|weirdo|creep|clown|dummy|fool|jerk|brat|disgrace|disappointment|nothing|gay|lesbian|autistic|psycho|hideous|lame)'
const PERSON = '(kid|child|girl|boy|person|noob|brat|baby|trader|human|player|piece|little|scammer|beggar|freak|face|head)'
const GROUP =
  '(gays?|lesbians?|trans|blacks?|whites?|asians?|jews?|jewish|muslims?|mexicans?|indians?|chinese|arabs?|immigrants|girls|women|disabled)( people| kids)?'

export const ABUSE = [
  `kys|kms|(kill|hang|cut|hurt|unalive|off|neck|shoot|end|drown|starve|harm|delete) (yourself|your self)|end (your life|it all)|(commit|do) suicide|slit your|drink bleach|jump off (a|the) (bridge|cliff|building|roof)|play in traffic`,
  `(go|go and|just|please|should|(you|deserve|need) to|you) die(?!\\s(for|in the))|drop dead|die in a|(hope|wish) ${upTo(3)}(die|dies|dead|cancer|never born|choke|suffer|rot|(get|gets) (hit|hurt|run over|kidnapped))|(never|not|shouldnt) ${upTo(1)}been born|better (off )?(without you|dead)|(deserve to|shouldnt) (live|exist|be alive)`,
  `${I_WILL} ${upTo(3)}(kill|hurt|stab|shoot|punch|murder|strangle|slap|kidnap|hack|dox|doxx|swat|ddos|hunt) (you|your (parents|account|face))|beat you up|break your (legs|neck|face|arms)|watch your back|you will (regret|be sorry)|(you are|your) (so )?dead${END}|make you (cry|suffer|regret)`,
  `(nobody|no one) (even |will ever |would |will |here |really ){0,2}((likes?|loves?|wants?|cares? about|miss) you|care if you)|(everyone|parents|i|we|we all) ${upTo(1)}hates? you|parents (dont|doesnt|never) ${upTo(1)}(love|loved|want|wanted) you|you (have|got) no (friends|life|brain)|your parents left`,
  `${YOU_ARE} ${SO}${INSULT}(${END}| (${INSULT}|${PERSON}|at|as|af|asf|pig|cow|rat|that|it is|for (a|thinking)|no|just|get|stop|leave|quit|like|everyone))`,
  `(you are|you were|are you|being (this|that)|your (?=so|such|a\\s|an\\s)) ${SO}${INSULT}`,
  `(you are (a|such a)|your (a|such a)|you (look|smell) like a|you (fat|filthy|dirty|little)|${START}(fat|ugly|filthy)) ${upTo(1)}(pig|rat|cow|dog|monkey|ape|whale|donkey)${END}`,
  `(?!nothing|mistake|joke|worst)${INSULT} ${PERSON}|your (parents|face) (is |are )?${SO}${INSULT}|${START}(stupid|ugly|dummy|freak)(?=\\s\\.)`,
  `idiots?|morons?|losers?|imbecile|dimwit|fatty|weirdo|🖕|fatso|fatass|scum|scumbag|brain dead|cry baby|fatherless|no lifer?|waste of (space|air|oxygen|life|skin)|piece of (trash|garbage|dirt)`,
  `how ${INSULT} (can|are|do) you|(dumbest|stupidest|ugliest|worst) (person|kid|human)|(get|catch) cancer|go cry|quit life|should (have )?never (have )?had you`,
  `shut (up|your (mouth|face|trap))|you (suck|stink|smell)|screw (you|off)|suck my|get a life|go to hell|(rot|burn) in hell|(thats|so) gay${END}`,
  `go back to (your (own )?country|africa|china|mexico|india|where you came)|(hate|kill|gas) (all )?(the )?${GROUP}${END}|${GROUP} (are|should) (all )?(${INSULT}|die|terrorists|evil|not|be banned)|your kind (is|are|dont|isnt)|heil|hitler|nazis?|kkk|white power|terrorist`,
  'spics?|wetbacks?|beaners?|gooks?|pakis?|ragheads?|towelheads?|homo|lesbo|spaz|tard|sped kid|nibba|niga|ching chong',
  `you make me (sick|want to (puke|vomit|throw))|you disgust me|(nobody|no one) (ever )?(wanted|loved|asked for) you|your adopted${END}|(should|just|and|please) disappear|(go|should|can) (choke|rot|drown|starve)|suicide|self harm`,
  `(stupid|dumb|ugly|fat|pathetic|worthless|useless|disgusting) (like|as) you|you ${upTo(2)}(no|half a|zero) (brain|iq)|brain cells?|(i will|going to) (ruin|end|destroy) (you|your life)|coming for you|get lost${END}|(hate|hates) your guts`,
  `no wonder (you have|nobody|no one|everyone)|never come back${END}|be ashamed|eat (dirt|poop)`,
]

/** What the library's list leaves out. */
export const SWEARING = [
  'wtf|tf|wth|stfu|gtfo|ffs|lmfao|omfg|idgaf|fml|mofo|fck|fcuk|fukk|fvck|fcking|fuq|fuc|fuk|fking|phuck|fack|effing|son of a b|(f|eff) (you|off|yourself)(?!\\s(want|have|can|add))',
  'damn|dammit|damnit|goddamn|goddammit|crap|crappy|(the|bloody) hell|sht|shyt|sh it|bull shit|bullcrap|btch|biatch|biotch|bi tch|bish|(dumb|jack|smart|bad|lame) ass|azz|ahole|douche|douchebag|hoes?|thot|skank|tosser|bellend|knobhead|bugger|slag|cock sucker',
  String.raw`(f|fu|s|sh|b|bi|a|as|d|c|n|p|wh|bullsh|motherf)[*#]{1,6}[a-z*#]{1,12}`,
]
