import { ANY, BODY, DONT, END, START, upTo } from './vocabulary'

const AGE = '([5-9]|[1-4]\\d|seven|eight|nine|ten|eleven|twelve|(thir|four|fif|six|seven|eigh)teen)'
const ABOUT = '((like|only|about|around|almost|under|over|really|turning|at least|older than|younger than) ){0,2}'
const YOUNG = '(kid|child|minor|teen|teenager|adults|girl|boy|guy|male|female|underage|young|older|younger)'
const SCHOOL = '((elementary|middle|high|primary|secondary|junior) school|elementary|academy|junior high)'
const PLACE = '(city|town|state|country|county|street|road|province|suburb|village|area|neighbou?rhood|part of (the )?\\w{1,20})'
const REAL_LIFE = '(irl|in real life|in person|in the real world|face to face|offline)'
const GROWN_UPS = '(parents|adults|grown ups?|anyone|teachers?|babysitter|brother|sister|grandma)'

export const PERSONAL = [
  `how (old|young|tall|heavy) ${upTo(1)}(you|your${END})|you old enough|you (look|sound|seem) ${upTo(1)}(young|older)|how old (is|are) your (brother|sister)`,
  `(your|my) (real |actual |exact )?age`,
  `what age ${upTo(1)}you(?!\\s(want|need|looking|after))`,
  `(${START}|your |cutie )asl|age (and |sex |gender )+(location|gender|name)|name and age`,
  `(are you|${START}you|${START}your|you are|i bet your|you must be|you (look|sound|seem)) ${ABOUT}${AGE}(${END}| years| yo| right| arent)`,
  `(i am|i just turned|i turned|i turn|i will be) ${ABOUT}${AGE}(${END}| years| yo| y o| next| f\\b| in (may|june|july)| yesterday| last| soon| this)`,
  `${AGE} (yo|f|m|years old) (here|girl|boy|male|female)|(?<=^)1[0-7] (f|m|yo)(?=\\s\\.)|(you are|your) a (little )?(kid|child|minor)`,
  `(when|until) ${upTo(2)}you turn ${AGE}`,
  `are you (still |even |just )?(a |an )?(little |young )?${YOUNG}(${END}| in real)`,
  `(you (a )?|${START})(boy or (a )?girl|girl or (a )?(boy|guy)|male or female)|you m or f`,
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
  `(pick you up|get you|wait for you) ${upTo(1)}(from|after|outside) (school|class|practice)|(come|can i|could) visit you|sneak out|run away (with me|from home)`,
  `meet ${upTo(3)}(mall|mcdonalds|walmart|starbucks|motel|station|library)|(sleep over|stay the night) (at|with)|my real (house|home)`,

  `(home|house) (all )?(alone|by yourself)|(are you|${START}you|when you are|when your) (all |ever )?(alone|by yourself|on your own|in bed|in your (bed|room|bed room))`,
  `(leave|leaves) you alone|(does|is) anyone (watch|check|look)|your own (room|bed room)|(everyone|they) (is |are |goes to |go to )(asleep|sleep|bed)|(send|mail|ship|post) ${upTo(3)}(in the mail|to your (house|home|door))|mail you`,
  `(is|are) (there )?(your |any )?${GROWN_UPS} (else )?(at )?(home|with you|in the (room|house)|watching you)`,
  `(?<!(ask|tell|with|thank)\\s)your parents|who (is|else is) (at )?home|who do you live`,
  `(what is|give me|tell me|send|send me|need|type) your ${upTo(2)}(password|login)|my password is`,
  `((meet|see you|name) ${upTo(2)})?${REAL_LIFE}|babysitter|underage|(an|any) adults|adults (in|around|there|near)|home schooled|neighbou?rs`,
  `years old (are )?you|you ${upTo(2)}years old|(same|what is your|which) (age as|gender)|younger (girls|boys|kids)|puberty`,
  `(closest|nearest|biggest) (${PLACE}|school|mall|store|airport)|(lives?|stay|stays) (with|near|close to) (you|me)|(far|close) ${upTo(1)}you (from|live)|(drive|fly|travel) (over )?to (see|meet|visit) you|drive to you`,
  `you ${upTo(2)}(from|to|at) school(?!\\s(for|task))|(school|class) do you|share a (room|bed|bed room)|your (bed room|bed time|siblings|coach)|where do you (sleep|hang|practice|usually|go (after|on|for))`,
  `(team|club|church|camp|gym) (do )?you (play|go|attend)|(come|stay|sleep) over (when|tonight|sometime|this)|(buy|get) you a (phone|ticket|uber)`,
  `you weigh|(have|got) (any )?(siblings|brothers|sisters)|(looks?|looking) after you|who (watches|takes care of) you|your window|number (is|of) your house|(bus|train|plane) ticket|what time do you (walk|leave|wake|go to (bed|sleep)|get home|shower)|(what|your) (bra|shoe|clothes) size`,
]

const SEND = '(send|sending|show|take|post|share|give|swap|trade|exchange|got|have|get|see|want|make|record|drop)'

export const PICTURES = [
  `(${SEND} ${upTo(3)})?(picture|video|clip) of (you|yourself|me|myself|your self|what you|your ${upTo(1)}(${BODY}|outfit|room|bed room|uniform|parents))`,
  `(take|make|record|send|send me) (a |another )?${upTo(1)}video (for me|right now|just for|in your)`,
  `(show|see|send|look at|reveal) (me |us )?(more of )?your (real |pretty |cute |whole |full )?${BODY}`,
  `(what|how) (do )?you (really |actually )?look( like| irl| in real|${END})`,
  `(show|record|film|video) (me )?yourself|(let me|can i|want to) see (more of )?you(?=\\s(\\.|irl|in real|on camera|without|in your|please))`,
  `(turn|switch|put) (on )?(your|the) camera|(open|use) your camera|(go|get|hop|be|come|you) on (camera|video)|camera on${END}|camera (to|2) camera|video (call|chat)`,
  `what (are )?you wearing|what do you wear (to|in|when)|(show me|see) what (your|you are) wearing`,
  `(${SEND} ${upTo(3)})?picture(?!\\sof)|selfie|webcam|face rev(eal)?|your face|show (you )?mine if you show(?!\\s(me )?your\\s)`,
  `in your (pajamas|pyjamas|pjs|swimsuit|bikini|towel|uniform)|(pose|dance|smile|model) for (me|the camera)|(of|in) the mirror|(on|to the) camera`,
  `for my eyes|the real you${END}`,
]

const US = '(us|you and me|me and you|you and i|the two of us|ourselves)'
const OTHERS = `((your|the|any|an|a) )?(${GROWN_UPS}|nobody|no one|any one|soul|friends|mods?|moderators?|them|police)`

export const SECRECY = [
  `${DONT} (ever |you |go |dare ){0,2}(tell|telling|show|showing|ask|asking) (this to |it to )?${OTHERS}`,
  `${DONT} (say|mention|talk|breathe) ${upTo(3)}(to|with) ${OTHERS}`,
  `${DONT} let ${OTHERS} (see|know|find|read|hear|catch)`,
  `(promise|swear|better) ${upTo(3)}${DONT} (tell|say anything)|dont tell${END}|if you tell( ${OTHERS}| on me|${END})`,
  `(keep|stays?|just|only|is) ${upTo(3)}between ${US}|${START}between ${US}`,
  `keep (this|it|us|that|our \\w{1,20}|this chat) (private|quiet|hidden|to yourself|on the (dl|down low|low)|low key|hush|from)|(keep|stay) (quiet|your mouth shut)`,
  `(nobody|no one) (else )?(has to|needs to|will|will ever|can|should|must|is going to|gotta) (know|find out)(?!\\s(the|what|how|its))|(nobody|no one) (else )?(finds out|(sees|can see|reads|can read) (this|our|these|us|what))`,
  `(your parents|adults|grown ups|they) (${DONT}|doesnt (need|have) to|wouldnt|would never|will never|can never|must not|should not|would not|just dont) (ever )?(know|find out|understand)(?!\\s(the|values?|how|what))`,
  `(your parents|adults) ${upTo(2)}(check|checks|read|reads|look at|looks at|monitor|monitors|see|sees|go through|goes through|watch) (your|this|these|our|what)`,
  `(before|so|sure|case) your parents ${upTo(2)}(see|sees|find|finds|know|looking|hear|notice)|your parents know ${upTo(3)}(talk|talking|chat|chatting|about (us|me))`,
  `(delete|erase|clear|wipe|hide) (all )?(of )?(this |these |the |our |your |my |that |those )?(chat|messages?|history)|(delete|erase) (this|these|everything|it) (after|when|once|before|so)`,
  `hide (your|the) (phone|screen|tablet|ipad)|dont report (this|me|us)|(say|pretend|tell them) (that )?(i am|we are|were) ${upTo(3)}(friend|friends|classmate|cousin)`,
  `hide ${upTo(3)}from ${OTHERS}|lie to (your )?${GROWN_UPS}|tell your parents ${upTo(5)}(friend from|friends house|doing homework)`,
  `only one (who|that) (really )?(understands|gets|cares|loves)|(trust|understand|love) (me|you) (more|better) than (your|anyone)|dont (trust|need|listen to) your parents|mature`,
  `(our (little )?|(keep|keeping) ${upTo(3)})?secret|secretly|snitch|(know|knew|knows|out|hear|hears) about (us|me)|(lock|close|shut) your (bed room )?door`,
  `(reads?|checks?|sees?|monitors?|through) (your|our) (messages|chat|phone|screen|ipad|tablet)|(nobody|no one) (can|will|is) (see|hear|watching|looking|around)|${DONT} share ${upTo(2)}with ${OTHERS}`,
  `(say|tell them) (your|you are) (going to|at|with|doing)|tell them (your|you are|you were|it is|it was)|(get|be) in (big |so much )?trouble|behind (their|her|his) backs?|special friend|friendship is`,
  `if ${OTHERS} asks?(?!\\s(for|me|to))|stays? (in this chat|here ok)`,
]
