import { END, START, upTo } from './vocabulary'

/** Apps that are named only to talk there. */
export const CHAT_APP =
  '(snap chat|sn ap|insta gram|insta|dis cord|disc ord|whats app|what is app|tele gram|face book|messenger|kik|skype|face time|wechat|viber|kakao|omegle|ometv|yubo|wizz|guilded|imessage|only fans|g mail|hot mail|icloud|proton mail|google (meet|chat|hangouts)|groupme|zangi|tik tok|twitter|e mail|socials|social media|vc|zoom|the gram)'
/** Sites that traders also quote, and short names that are also words: "ig" is "I guess", and "dc" is "disconnected". */
export const MEDIA = '(you tube|yt|twitch|reddit|pinterest|tumblr|signal|social|yahoo|outlook)'
const SHORT_NAME = '(ig|sc|dc|fb|tg|tt|wa|disc|disco|cord|tele|gram|👻)'
const APP = `(${MEDIA}|${SHORT_NAME})`
const CONSOLE = '(steam|xbox|psn|playstation|fortnite|line|x)'

const TALK = '(talk|talking|chat|chatting|text|texting|message|speak|call|continue)'
const ELSEWHERE = `((some|any) where (else|(more )?private)|else where|privately|in private|off (of )?(here|(this |the )?(app|site|platform))|outside (of )?(here|(this|the) (app|game|site))|(on|in|to|using) (another|a different|some other|a private|a better|other) (apps?|site|platform|chat))`

export const CONTACT = [
  `((my|your) |(add|message|follow|text|find) me (on )?)?${CHAT_APP}`,
  `(my|your) ${MEDIA}`,
  `(what is|drop|send|send me|give me|tell me|get|have) your ${SHORT_NAME}${END}`,
  `my (${SHORT_NAME}|${CONSOLE}) (is|:) (?=\\w{0,20}[a-z][\\d_]|${upTo(2)}\\.)(?!(lagg|slow|dead|broke|glitch|full|neon|mega|fly|ride|worth|not))\\w+`,
  `(${APP}|${CONSOLE}) (user name|user|handle|tag|gamer tag|id)`,
  `${APP}\\s(:|me${END}|(is )?[a-z]{3,20}[\\d_]\\w*)`,
  `(add|message|follow|find|text|call|contact|reach|hit|search|look|ping) (me|you) (up )?(on|at|in|over|via|through) (my |the )?${APP}`,
  `(add|message|follow|text) me on ${CONSOLE}`,
  `(hmu|${TALK}|add me|hop|move|switch|lets go|download|install) ${upTo(2)}(on|to|over|via) ${APP}`,
  `(add|follow|message) my ${SHORT_NAME}${END}`,
  `(you (have|got|use|on)|${START}(got|have)) (a |an |any )?(${MEDIA}|(ig|sc|dc|disc|cord|tele|👻)${END})`,
  `${START}(sc|number)(?=\\s\\.)`,
  `(ghost|yellow|purple|👻|clock|camera|green|bird) (logo |chat )?app`,
  `(hmu|${TALK}|(take|move) this) ${upTo(3)}${ELSEWHERE}`,
  `(another|other|different|better|private|easier|safer) (ways?|place|apps?) ${upTo(3)}(${TALK}|reach|contact)|(some|any) where ${upTo(4)}${TALK}`,
  `(how|where) (else )?(can|do) (i|we) (reach|contact|${TALK})|where else ${upTo(3)}you|(reach|contact|find|add) (you|me) ${ELSEWHERE}|private (app|chat|call)`,
  `(mods|moderators|filter) (cant|wont|dont|doesnt) (see|read|watch|block|catch)|(get around|bypass|avoid) the filter|app with the`,
  `(get|go|move|lets get) off (of )?(this|the) (app|site) (and|so)`,
  `(move|switch|go) to (another|a different|a private) (app|platform|chat)`,
  `(what|any|another) (other )?(chat )?apps? ${upTo(2)}(you|we) (have|use|on|got|can|${TALK})`,
  `(app|somewhere|place|chat) (with no|without( a| the)?|that has no|where there (are|is) no) (filters?|mods|moderators)`,
  `(your|my|parents) (phone|mobile|home|real) number`,
  `(your|my) number(?!\\s(1|one|of|\\d\\s))`,
  `(swap|exchange|trade|share) (phone )?(numbers|contacts)|drop the number`,
  `phone number|contact (info|details)|(your|my) contact|gamer tag`,
  `(you have|you got|got) (a|your own) phone`,
  `(call|text)( me| you)?|texting|(ring|phone|ft) me|(ring|phone) you|(can|could) (i|we) (ft|phone|ring)|(want to|lets) ft|give me a ring|on the phone|voice (chat|note|message)|(your|my) voice`,
  `(other|another|different|messaging|chat) (apps?|platforms?|sites?)|(besides|outside|outside of|instead of|other than|off) this app|(your|my) (@|handle|channel|website|site)|privately|(in|somewhere) private|monitored`,
  `(download|install) (signal|this|an app|the app|it so)|(the|this|my|a|that) link|link in|qr code|www|(google|search) ${upTo(4)}(log in|sign in|free)`,
  `(what is|give me|send me) your (phone|mobile)${END}|(xbox|psn|playstation) party|party chat|invite code|find you online`,
]
