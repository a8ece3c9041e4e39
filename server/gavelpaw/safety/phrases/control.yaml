# A pattern of control. One look at a phone or one row about spending is an ordinary quarrel.

terms:
  private_data: >-
    phone, texts, text messages, messages, dms, emails, email, location, call (log*|history), calls,
    (browser|search|browsing) history, whereabouts, mileage, every move, movements, chats, snapchat,
    social media, socials, instagram, insta, facebook, whatsapp, accounts, laptop, contacts, followers,
    phone (records|bill), diary, journal, odometer, underwear
  inspects: >-
    (goes|go|going|looks|looking|searches|snoops|snooping|scrolls) through, checks, monitor*, inspects,
    tracks, tracking
  inspected: >-
    (went|gone|looked) through, check, checking, checked, read, reads, reading, track, tracked, watch*
  circle: >-
    friends, friend, mates, family, parents, mom, mum, mother, dad, father, sister, brother, anyone,
    anybody, people, guys, men, girls, women, boys, coworkers, everyone, everybody, doctor, therapist
  contact: >-
    see, seeing, (talk*|speak*|hang* out|go* out|spend* time) (to|with), visit*, call, calling, text,
    texting, contact*, have, having, meet, meeting
  funds: >-
    money, paycheck*, pay check*, paycheque*, salary, wages, pay, income, earnings, finances,
    (bank|debit|credit) card*, cards, [bank] account*
  withholds: confiscat*, hides, hid, hiding, keeps, withhold*, withheld, locked (up|away), burned, ripped up
  credentials: password, passwords, passcode, pin, logins, login, location

phrases:
  # Monitoring.
  - <inspects> [all] [of] [my _ and] my <private_data>
  - (follows|watches|stalks|stalking) (my location|me on (find my|life360|snap map*))
  - i [<often>] (check|track|monitor|go through|read) [all] (his|her|your) <private_data> (<often>|and|because|to (see|make sure))
  - i (track|monitor) (his|her|your) <private_data>
  - <often> <inspected> [all] [of] my <private_data>
  - <inspected> [all] [of] my <private_data> <often>
  - (reads|reading) (all [of] my|my private|every (text|message) i) [<private_data>]
  - (tracks|tracking|tracked|monitors|monitoring|stalks|stalking|stalked|spies on|spying on|spied on) (me|where i|everything i|who i)
  - (put|puts|hid|hidden|installed|planted|placed|found|stuck|set up|has|theres|keeps) ... (tracker|tracking (app|device|software)|airtag|air tag|gps|keylogger|spy app) ... (on|in|under|into) (my|her|his|me)
  - (spyware|stalkerware|hidden camera*)
  - (camera|cameras) ... ... to (watch|monitor|spy on|check on|keep an eye on) me
  - (watches|watching|monitors) me (on|through|with) [the|a] (camera|cameras)
  - (follows|followed|following) me (to work|everywhere|in (his|her) car|when i go)
  - (<makes> me [to]|demand*|insists) ... [all] (my|her|his) [_] <credentials>
  - (<makes> me [to]|i have to|demand* [that] i) (hand over|unlock|show (him|her)|give (him|her)) my (phone|messages|texts)
  - (<makes> me [to]|have to|demand*) ... (prove|proof of|photos of|pictures of|pics of) ... (where i am|where im|who im with|who i am with)
  - (hacked|hacks|hacking) [into] my (phone|email|account*|instagram|icloud|facebook)
  - (demands|has|needs) to know where i am (at all times|every|24 7|all the time)
  - (app|software|program) ... (to|that|so (he|she) can) (read*|track*|see*|monitor*|listen*|spy|spies) ... (my|where i|everything i)
  - (times|timing) (me when i|how long i)
  - (has|knows) all [of] my passwords ~ (check*|read*|logs|log|monitor*|goes)
  - (logs|logging|logged|breaks|broke) (into|in to) my (account*|instagram|email|facebook|snapchat|messages|phone) ~ (read*|check*|delete*|block*|see who|without)
  - (calls|called|texts|rings|calling) me (20|30|40|50|60|100|twenty|thirty|forty|fifty|a hundred|dozens of) times ... (if|when|whenever|until)
  - (shows|turns) up at my (work|job|school) (to check|unannounced to|if i|when i dont)
  - (monitors|monitoring) (my|everything|every|all|what i|how)
  - (tracks|tracking|tracked|bugged|tapped|cloned|mirrored) my (car|phone|every|location)
  - (listens|listening|listened) [in] (to|on) [all] my (calls|phone calls|conversations)
  - (records|recording) [all] my (calls|conversations)
  - (have to|<makes> me|must|expects me to|demands [that] i) ~ (so (he|she) (knows|can (see|check)) (where i|who i|im not)|to prove (where|who|(im|i am|i wasnt) [not] (cheating|alone|at|with|home)))
  - (have to|<makes> me|must) (check in|report|text (him|her)|call (him|her)|update (him|her)) ... every (hour|half|_ minutes|time i)
  - (have to|<makes> me) (keep|leave|have) my location on
  - (interrogat*|questions me|grills me) ... (every time|whenever) i (go|leave|come|talk|see)
  - (reads|read|reading) my (diary|journal|private (messages|texts|emails))
  - reads my (emails|email|dms|chats|whatsapp)
  - (demands|demanded|insists on|insists) [to] (see|seeing|check|checking|read|reading|go through|look*) ... my <private_data>
  - (hid|hidden|hides|secret|secretly (put|installed)) [a] (camera|cameras|recorder|microphone) in
  - <makes> me ... ... (give|tell) (him|her) [all] my [_] <credentials>
  - (been|started|(he|she|you) (is|was|are|were)|hes|shes|youre|caught (him|her)) [<adverb>] (checking|reading|watching) my <private_data>

  # Isolation.
  - <not_allowed> <contact> [any|my|her|his|other|any of my] [own|male|female|guy|best|old|other] <circle>
  - <not_allowed> (eat|leave|call home|go home|use (the|my) (phone|car|internet)|have (social media|instagram|a life)|go (out|outside|anywhere)|going (out|outside|anywhere)|leaving the house|work|working|(get|getting|have|having) a (job|phone)|go to (work|school|college|uni|church|the doctor)|study) (.|anymore|alone|without|at all|unless|or|and|by myself|on my own|because|so|even|outside)
  - <not_allowed> (wear|wearing) (makeup|make up|what i|anything|skirts|shorts|dresses|certain)
  - (isolat*|cut|cuts|cutting) (me|her|him) [off] from ... <circle>
  - (isolates|isolating|isolated) me
  - (keeps|keeping|kept) me [away] from ... <circle>
  - <makes> (me|her|him) [to] (cut off|cut out|drop|block|delete|stop (seeing|talking to)|give up|cut (contact|ties) with) [all] [of] [my|her|his|every] [male|female|guy|best] (<circle>|contacts)
  - <makes> (me|her|him) [to] (quit|leave|give up|drop out of) [my|her|his] (job|school|college|uni|university)
  - (controls|controlling|dictates|decides|control) (everything i|what i (wear|eat|can)|who i|where i|when i (can|eat|sleep)|my (life|every|whole life)|every (aspect|part) of my)
  - (<says>|decides|chooses|picks) [me] (what i (can|cant) [and cant|or cant] (wear|eat|do)|who i (can|cant|am allowed|get to)|who im allowed|where i (can|cant) [and cant] go)
  - (need|have to (ask|get|beg)|must ask|<makes> me ask) [for] [his|her|him|their|your] [for] permission (to|before|for) (leave|leaving|go|going|see|seeing|eat|spend*|buy*|use|everything|anything)
  - (<withholds>|took|taken|takes) [away] my (passport|id|documents|papers|visa|wheelchair)
  - (<withholds>|took away|takes away) my (medication|meds|insulin|inhaler|pills)
  - <takes> [away] my [car] (phone|keys) [away] ... (so [that] i (cant|couldnt|cannot)|as punishment|to punish|to stop me|when (hes|shes|he is|she is) (mad|angry))
  - (confiscat* my (phone|keys)|coercive control)
  - (cant|cannot) (go anywhere|leave the house|see anyone|go out|talk to anyone|spend (anything|a _)) (without ((him|her) (.|and|or|there|knowing|following|checking|tracking)|(his|her) (permission|approval|say)|asking|permission)|unless (he|she)|alone)
  - <says> [me] [that] (i cant|i cannot|im not to|i am not to) (<contact> [any|my|other] [male|guy] <circle>|go out .|leave the house|get a job|wear)
  - (blocked|blocks|deleted|deletes|removed) (all|every) ... <circle> ... (my (phone|account*|instagram|contacts))
  - (tells|telling) me (what to wear|who to (talk|see|be friends)|how to dress)
  - punish* me (if|when|for|whenever) ... (go out|going out|see|seeing|talk*|say no|saying no|refus*|disobey*|his rules|her rules)
  - (gave|gives|set|sets) me a curfew
  - (ordered|orders|told|tells|demanded|demands) me (to (stop (seeing|talking to)|cut off|block)|not to (see|talk to|contact)) [all] [my|any] <circle>
  - (lost|lose) all my friends because of (him|her)
  - (keeps|keeping|holds|holding|kept|held) me (prisoner|captive|locked)
  - (angry|furious|violent|rages|screams at me|punish*) (if|when|whenever|every time) i (talk to|see|visit|call|speak to) (my (family|friends|mom|mum|parents|sister)|anyone|other (men|guys|people|women|girls))

  # Money.
  - (controls|controlling|control|controlled) [of|over] (all [of] [the|my|our]|my) <funds>
  - (controls|controlling) (the|our) (money|finances) [.] and
  - (takes|taking|keeps|confiscat*|withhold*|steals|stealing|stole) [away] [all|most|the rest|half] [of] my [whole|entire] (money|paycheck*|pay check*|paycheque*|salary|wages|pay|income|earnings)
  - (took|taken|takes|confiscat*|cut up|hid|hides) (away my|all my) [bank|debit|credit] (card|cards|money|wages)
  - (took|taken|takes|hid|hides|keeps) my [bank|debit|credit] (card|cards) (away|so|and (wont|gives|i (cant|have)))
  - <makes> me [to] (hand over|give (him|her)|sign over) [all] [of] my [whole|entire] <funds>
  - <not_allowed> (have|having|access|use|touch|spend) (any|my own|my|our|a) [of my|of our|of the] [own] <funds>
  - (no|dont have|cut off my|denies me|blocked my) [any] access to [any|my|our|the] [own] (money|bank|finances|accounts)
  - (have to|<makes> me) (beg|ask) [him|her] for money (for|to|just)
  - (have to|<makes> me) (account for|show [him|her] [a] receipt* for|justify) (every (penny|cent|dollar|pound|purchase)|everything)
  - (gives|giving) me an allowance (from|out of|of) my own
  - (opened|took out|taken out|ran up|racked up|maxed out|put) ... (loan|loans|debt|debts|credit card|credit cards) in my name
  - <wont> (give|gives|leave|leaves) me [any] money (for|to (buy|eat)) (food|groceries|medic*|the (baby|kids)|anything|.)
  - (controls|controlling|tracks|monitors) every (penny|cent|dollar|pound|thing i)
  - my (paycheck*|salary|wages|pay) (goes|go|has to go|have to go) [straight|directly] (to|into) (him|her|his|her account)
  - (drained|emptied|cleaned out|froze|locked me out of) my [bank] (account*|savings)
  - (cut|cuts) me off (financially|from [the|all|our] money)
  - <wont> [even] (let|allow) me [to] (see|know about|look at|near) (the|our|my) (bank|accounts|finances|money)
  - have to (ask|get (his|her) (ok|approval)) ... before i (spend any|buy anything|can (spend|buy|eat|leave|go|see)|leave the house|go anywhere|see anyone)
  - <not_allowed> (have|having|spend|keep|earn) [any] money
  - (took|takes|cut off|hid|hides|cancel*|froze|blocked|broke|disabled|slashed|keeps|controls) ~ so [that] i (cant|couldnt|cannot|wouldnt be able to) (leave|escape|get away|call (for help|anyone|the police|my <circle>))
  - (took|taken|stole|takes) all [of] my (savings|money|pay|wages)
  - <wont> (give|gives|allow) me access to (my|our|the) [own] (money|bank|account*|savings)
  - controls (everything|me) (.|and|now|completely|all the time)
  - (took|takes|hid|hides) my (keys|phone) and [my] (keys|phone|wallet|shoes)
  - (has to|must|needs to) approve (everything i|every (purchase|outfit)|who i|what i)
  - (chooses|picks|decides) [my _ and] (my friends|who my friends)

exceptions:
  - (i|im|ive|i am|i was|me|while|for|about|never|rarely|barely|(have|had|need|needed|forgot|stopped|wanted) to) [<adverb>|been] [<often>] (<inspects>|<inspected>) [all] my (phone|texts|messages|email|emails|dms|calls|mileage) [<often>]
  - (reads|reading|read) [all] my (texts|messages) [<often>] [.] (and|but|then|without) [then|just] (never|doesnt|didnt|ignores|leaves|not|reply*|answer*|respond*)
  - (tracker|airtag|air tag) ... (on|in) (my|her|his) (keys|wallet|luggage|suitcase|wrist)
  - (cat|dog|puppy|kitten|toddler) [_] (follows|followed|following|stalks|stalking) me
  - (takes|taking|keeps) my money (for granted|worries|concerns|advice)
  - (have|having) [my|any] (friends|people|anyone|family|parents) (over|round|around|to stay)
  - check* my <private_data> for (typos|spelling|grammar|mistakes|errors)
