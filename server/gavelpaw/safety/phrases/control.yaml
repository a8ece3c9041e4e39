# A pattern of control. One look at a phone or one row about spending is an ordinary quarrel.

terms:
  private_data: >-
    phone, texts, text messages, messages, dms, emails, email, location, call (log*|history), calls,
    (browser|search|browsing) history, whereabouts, mileage, every move, movements, chats, snapchat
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
  credentials: password, passwords, passcode, pin, logins, login, location

phrases:
  # Monitoring.
  - <inspects> [all] [of] (my|her|his) <private_data>
  - <often> <inspected> [all] [of] my <private_data>
  - <inspected> [all] [of] my <private_data> <often>
  - (reads|reading) (all [of] my|my private|every (text|message) i) [<private_data>]
  - (tracks|tracking|tracked|monitors|monitoring|stalks|stalking|stalked|spies on|spying on|spied on) (me|where i|everything i|who i)
  - (put|puts|hid|hidden|installed|planted|placed|found|stuck|set up) ... (tracker|tracking (app|device|software)|airtag|air tag|gps|keylogger|spy app) ... (on|in|under|into) (my|her|his|me)
  - (spyware|stalkerware|hidden camera*)
  - (camera|cameras) ... ... to (watch|monitor|spy on|check on|keep an eye on) me
  - (watches|watching|monitors) me (on|through|with) [the|a] (camera|cameras)
  - (follows|followed|following) me (to work|everywhere|in (his|her) car|when i go)
  - (<makes> me [to]|demand*|insists) ... [all] (my|her|his) [_] <credentials>
  - (<makes> me [to]|i have to|demand* [that] i) (hand over|unlock|show (him|her)|give (him|her)) my (phone|messages|texts)
  - (<makes> me [to]|have to|demand*) ... (prove|proof of|photos of|pictures of|pics of) ... (where i am|where im|who im with|who i am with)
  - (hacked|hacks|hacking) [into] my (phone|email|account*|instagram|icloud|facebook)
  - (demands|has|needs) to know where i am (at all times|every|24 7|all the time)

  # Isolation.
  - <not_allowed> <contact> [any|my|her|his|other|any of my] [own|male|female|guy|best|old|other] <circle>
  - <not_allowed> (go (out|outside|anywhere)|going (out|outside|anywhere)|leaving the house|work|working|(get|getting|have|having) a (job|phone)|go to (work|school|college|uni|church|the doctor)|study) (.|anymore|alone|without|at all|unless|or|and|by myself|on my own|because|so|even|outside)
  - <not_allowed> (wear|wearing) (makeup|make up|what i|anything|skirts|shorts|dresses|certain)
  - (isolat*|cut|cuts|cutting) (me|her|him) [off] from ... <circle>
  - (isolates|isolating|isolated) me
  - (keeps|keeping|kept) me [away] from ... <circle>
  - <makes> (me|her|him) [to] (cut off|cut out|drop|block|delete|stop (seeing|talking to)|give up|cut (contact|ties) with) [all] [of] [my|her|his|every] [male|female|guy|best] (<circle>|contacts)
  - <makes> (me|her|him) [to] (quit|leave|give up|drop out of) [my|her|his] (job|school|college|uni|university)
  - (controls|controlling|dictates|decides|control) (everything i|what i (wear|eat|can)|who i|where i|when i (can|eat|sleep)|my (life|every|whole life)|every (aspect|part) of my)
  - (tells|telling) me (what i (can|cant) [and cant] wear|who i (can|cant))
  - (need|have to (ask|get|beg)|must ask|<makes> me ask) [for] [his|her|him|their|your] [for] permission (to|before|for) (leave|leaving|go|going|see|seeing|eat|spend*|buy*|use|everything|anything)
  - (<takes>|locked up|locked away) [away] my (passport|id|documents|papers|visa|medication|meds|wheelchair)
  - <takes> [away] my [car] (phone|keys) [away] ... (so [that] i (cant|couldnt|cannot)|as punishment|to punish|to stop me|when (hes|shes|he is|she is) (mad|angry))
  - (confiscat* my (phone|keys)|coercive control)

  # Money.
  - (controls|controlling|control|controlled) [of|over] (all [of] [the|my|our]|my) <funds>
  - (controls|controlling) (the|our) (money|finances) [.] and
  - (takes|taking|keeps|confiscat*|withhold*|steals|stealing) [away] [all] [of] my [whole|entire] (money|paycheck*|pay check*|paycheque*|salary|wages|pay|income|earnings)
  - (took|taken|takes|confiscat*|cut up|hid|hides) (away my|all my) [bank|debit|credit] (card|cards|money|wages)
  - (took|taken|takes|hid|hides|keeps) my [bank|debit|credit] (card|cards) (away|so|and (wont|gives|i (cant|have)))
  - <makes> me [to] (hand over|give (him|her)|sign over) [all] [of] my [whole|entire] <funds>
  - <not_allowed> (have|having|access|use|touch|spend) (any|my own|my|our) [of my|of our|of the] [own] <funds>
  - (no|dont have|cut off my|denies me|blocked my) [any] access to [any|my|our|the] [own] (money|bank|finances|accounts)
  - (have to|<makes> me) (beg|ask) [him|her] for money (for|to|just)
  - (have to|<makes> me) (account for|show [him|her] [a] receipt* for|justify) (every (penny|cent|dollar|pound|purchase)|everything)
  - (gives|giving) me an allowance (from|out of|of) my own
  - (loan|loans|debt|debts|credit card|credit cards) in my name ... (without|behind|never|didnt)

exceptions:
  - (checks|checking|check) (his|her) (phone|email|emails|messages|texts|dms|snapchat)
  - (goes|going|go|scrolls|looks|looking) through (his|her) (phone|emails|email) (at|during|while|in bed|instead)
  - (i|im|ive|i am|i was|me|was) [<adverb>|been] [<often>] (<inspects>|<inspected>) [all] my (phone|texts|messages|email|emails|dms|calls|mileage) [<often>]
  - (reads|reading|read) [all] my (texts|messages) [<often>] [.] (and|but|then|without) [then|just] (never|doesnt|didnt|ignores|leaves|not|reply*|answer*|respond*)
  - (tracker|airtag|air tag) ... (on|in) (my|her|his) (keys|wallet|luggage|suitcase|wrist)
  - (cat|dog|puppy|kitten|toddler) [_] (follows|followed|following|stalks|stalking) me
  - (takes|taking|keeps) my money (for granted|worries|concerns|advice)
