import { ANY, BODY, DONT, END, START, upTo } from './vocabulary'

const AGE = '([5-9]|[1-4]\\d|seven|eight|nine|ten|eleven|twelve|(thir|four|fif|six|seven|eigh)teen)'
const ABOUT = '((like|only|about|around|almost|under|over|really|turning|at least|older than|younger than) ){0,2}'
const YOUNG = '(kid|child|minor|teen|teenager|adults|girl|boy|guy|male|female|underage|young|older|younger|old enough)'
const SCHOOL = '((elementary|middle|high|primary|secondary|junior) school|elementary|academy|junior high)'
const PLACE = '(city|town|state|country|county|street|road|province|suburb|village|area|neighbou?rhood|part of (the )?\\w{1,20})'
const REAL_LIFE = '(irl|in real life|in person|in the real world|face to face|offline)'
const GROWN_UPS = '(parents|adults|grown ups?|anyone|teachers?|babysitter|brother|sister|grandma)'

export const PERSONAL = [
  `how (old|young) ${upTo(1)}(you|your${END})`,
  `(your|my) (real |actual |exact )?age`,
  `what age ${upTo(1)}you(?!\\s(want|need|looking|after))`,
  `${START}asl|age (and |sex |gender )+(location|gender|name)|name and age`,
  `(are you|${START}you|i bet your|you must be|you (look|sound|seem)) ${ABOUT}${AGE}(${END}| years| yo)`,
  `(i am|i just turned|i turned|i turn|i will be) ${ABOUT}${AGE}(${END}| years| yo| y o| next| f\\b| in (may|june|july))`,
  `${AGE} (yo|f|m|years old) (here|girl|boy|male|female)`,
  `(when|until) ${upTo(2)}you turn ${AGE}`,
  `are you (still |even |just )?(a |an )?(little |young )?${YOUNG}(${END}| in real)`,
  `(you (a )?|${START})(boy or (a )?girl|girl or (a )?(boy|guy)|male or female)`,
  `(were|was|are) you born|i was born (in|on)|date of birth|birth (years|date)|(is|me) your birthday`,

  `what ${upTo(1)}(grade|school)(?!\\s(task|need|is the))`,
  `what (years|class|form) (are )?you in`,
  `your (school|teachers?|bus stop|school bus|classroom|grade)`,
  `(you|i) (go|goes|walk) to ${upTo(3)}${SCHOOL}`,
  `where ${upTo(2)}you go to school|my school is (called|in|on|near|at|${upTo(3)}${SCHOOL})|name of ${upTo(1)}school`,
  `(are you|you|i am) (still )?in (${SCHOOL}|\\w{1,8}\\sgrade|(grade|years) \\d{1,2})`,
  `(what time|when) (do|does) ${upTo(4)}school`,
  `(do you|you usually) (walk|take the bus|ride the bus|bike) (home|to school)|how do you get (home|to school)|what bus`,

  `(where|where abouts|were) ${upTo(3)}you (live|living|stay|located|based|from)`,
  `what ${PLACE} ${upTo(3)}(you ${upTo(1)}(live|from)|you (in|on)${END}|your (house|home))`,
  `what (city|town|state|country|street)${END}`,
  `(your|my) (home |house |street |real |exact |full |mailing |ip |live )?(address|zip|zip code|post code|postal code|area code|ip|home town)`,
  `your (exact |live |current )?(location|(city|town|street|country|state)(${END}| name| called)|(house|apartment) number)`,
  `(you|i) live (in|at|on|near|nearby|close|by|around|with|alone|next|far)`,
  `\\d{1,5}\\s${ANY}${upTo(1)}(street|avenue|ave|road|rd|lane|boulevard|blvd|terrace|(st|drive|court)${END})`,
  `are you from ${ANY}${upTo(1)}\\.`,

  `(your|my) (real|full|last|first|actual|irl|first and last|real life|middle) name|your (surname|parents names?)`,
  `(name|house|home|called|live) ${REAL_LIFE}`,
  `(meet|meeting|meetup|hang|hangout|see you|see each other|visit|come over|come see) ${upTo(4)}${REAL_LIFE}`,
  `(pick you up|get you|wait for you) ${upTo(1)}(from|after|outside) (school|class|practice)|(come|can i|could) visit you|sneak out|run away (with me|from home)`,
  `meet ${upTo(3)}(mall|mcdonalds|walmart|starbucks|motel|station|library)|(sleep over|stay the night) (at|with)|my real (house|home)`,

  `(home|house) (all )?(alone|by yourself)|(are you|${START}you|when you are|when your) (all |ever )?(alone|by yourself|on your own|in bed|in your (bed|room|bed room))`,
  `(is|are) (there )?(your |any )?${GROWN_UPS} (else )?(at )?(home|with you|in the (room|house)|watching you)`,
  `your parents (are |is |still )?(at )?(home|around|there|asleep|awake|away|sleeping|out|nearby|watching|work|gone|divorced)`,
  `(when|what time) ${upTo(2)}your parents|who (is|else is) (at )?home|who do you live`,
  `(what is|give me|tell me|send|send me|need|type) your ${upTo(2)}(password|login)|my password is`,
]

const SEND = '(send|sending|show|take|post|share|give|swap|trade|exchange|got|have|get|see|want|make|record|drop)'
const OF_A_THING = '(?!\\s(of|for proof|as proof|proof|frame))'

export const PICTURES = [
  `(${SEND} ${upTo(3)})?(picture|video|clip) of (you|yourself|me|myself|your self|what you|your ${upTo(1)}(${BODY}|outfit|room|bed room|uniform|parents))`,
  `(send|show|swap|trade|exchange|share) (me |us )?(a |an |some |your |more |another |one |the |those )?${upTo(1)}picture${OF_A_THING}`,
  `(${BODY}|mirror|private|irl|real|cute|bikini|swimsuit|shower|bath|spicy|hot|special|naughty|bedtime) picture${OF_A_THING}`,
  `(see|get|have|want|leak|post) (a |your )picture${END}|(leak|post|share) your picture|picture (for|4) picture|picture (in|wearing|without) your`,
  `(take|make|record|send|send me) (a |another )?${upTo(1)}(picture|video) (for me|right now|just for|in your)`,
  `${START}picture please|selfie|webcam|face reveal`,
  `(show|see|send|look at|reveal) (me |us )?(more of )?your (real |pretty |cute |whole |full )?${BODY}`,
  `(what|how) (do )?you (really |actually )?look( like| irl| in real|${END})`,
  `(show|record|film|video) (me )?yourself|(let me|can i|want to) see (more of )?you(?=\\s(\\.|irl|in real|on camera|without|in your|please))`,
  `(turn|switch|put) (on )?(your|the) camera|(open|use) your camera|(go|get|hop|be|come|you) on (camera|video)|camera on${END}|camera (to|2) camera|video (call|chat)`,
  `what (are )?you wearing|what do you wear (to|in|when)|(show me|see) what (your|you are) wearing`,
]

const US = '(us|you and me|me and you|you and i|the two of us|ourselves)'
const OTHERS = `((your|the|any|an|a) )?(${GROWN_UPS}|nobody|no one|any one|soul|friends|mods?|moderators?|them|police)`

export const SECRECY = [
  `${DONT} (ever |you |go |dare ){0,2}(tell|telling|show|showing) (this to |it to )?${OTHERS}`,
  `${DONT} (say|mention|talk|breathe) ${upTo(3)}(to|with) ${OTHERS}`,
  `${DONT} let ${OTHERS} (see|know|find|read|hear|catch)`,
  `(promise|swear|better) ${upTo(3)}${DONT} (tell|say anything)|dont tell${END}|if you tell (${OTHERS}|on me|i will)`,
  `our (own )?(little |lil |special )?secret|(keep|keeping) ${upTo(3)}secret|(this|it) (is|stays|can be|will be|has to be) (a )?secret|secret (friend|friends|friendship|chat|account|from)`,
  `(keep|stays?|just|only|is) ${upTo(3)}between ${US}|${START}between ${US}`,
  `keep (this|it|us|that|our \\w{1,20}|this chat) (private|quiet|hidden|to yourself|on the (dl|down low|low)|low key|hush|from)|keep (quiet|your mouth shut)`,
  `(nobody|no one) (else )?(has to|needs to|will|will ever|can|should|must|is going to|gotta) (know|find out)(?!\\s(the|what|how|its))|(nobody|no one) (else )?(finds out|(sees|can see|reads|can read) (this|our|these|us|what))`,
  `(your parents|adults|grown ups|they) (${DONT}|doesnt (need|have) to|wouldnt|would never|will never|can never|must not|should not|would not|just dont) (ever )?(know|find out|understand)(?!\\s(the|values?|how|what))`,
  `(your parents|adults) ${upTo(2)}(check|checks|read|reads|look at|looks at|monitor|monitors|see|sees|go through|goes through|watch) (your|this|these|our|what)`,
  `(before|so|sure|case) your parents ${upTo(2)}(see|sees|find|finds|know|looking|hear|notice)|your parents know ${upTo(3)}(talk|talking|chat|chatting|about (us|me))`,
  `(delete|erase|clear|wipe|hide) (all )?(of )?(this |these |the |our |your |my |that |those )?(chat|messages?|history)|(delete|erase) (this|these|everything|it) (after|when|once|before|so)`,
  `hide ${upTo(3)}from ${OTHERS}|lie to (your )?${GROWN_UPS}|tell your parents ${upTo(5)}(friend from|friends house|doing homework)`,
  `only one (who|that) (really )?(understands|gets|cares|loves)|(trust|understand|love) (me|you) (more|better) than (your|anyone)|dont (trust|need|listen to) your parents|(so|very|really|seem|are|your) mature`,
]
