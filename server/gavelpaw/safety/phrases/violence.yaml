terms:
  strikes: >-
    hit, hits, hitting, slap, slaps, slapped, slapping, punch, punches, punched, punching, kick,
    kicks, kicked, kicking, smack, smacks, smacked, smacking, beat, beats, beating, beaten, choke,
    chokes, choked, choking, strangl*, shove, shoves, shoved, shoving, headbutt*, head butt*,
    backhand, backhands, backhanded, stab, stabs, stabbed, stabbing, batter, batters, battered,
    assault*, whacked, whacks, decked, socked, kneed, suffocated, throttled, manhandl*
  pushes: >-
    push, pushes, pushed, pushing, throw, throws, threw, thrown, throwing, slam*, pin, pins, pinned,
    pinning, knock*, drag, drags, dragged, dragging, smash*, bash*, yank*, flung, tackl*
  grabs: grab*, squeez*, twist*, yank*, grip*, held, hold, holds, holding, pull*, drag*
  throws: throw, throws, threw, thrown, throwing, hurl*, chucked, chucks, flung, swung, swings
  breaks: punch*, smash*, kick*, bash*
  surface: >-
    wall, walls, floor, ground, stairs, steps, door, counter, table, fridge, dresser, cabinet, mirror,
    window, concrete, bathtub, room, couch, sofa
  body_part: >-
    face, head, throat, neck, arm, arms, wrist, wrists, hair, jaw, ribs, rib, nose, lip, eye, stomach,
    chest, mouth, cheek, leg, legs
  weapon: knife, gun, pistol, rifle, shotgun, blade, bat, hammer, machete, scissors, weapon, axe
  projectile: >-
    things, stuff, shit, plate, plates, glass, bottle, bottles, mug, cup, phone, chair, lamp, remote,
    knife, pan, keys, vase, ashtray, book, shoe, can, bowl, dishes, laptop, controller, water, coffee
  injure: >-
    kill, murder, hurt, harm, <strikes>, shoot, bury, drown, poison, burn, cut, end, destroy, smash
  beating_detail: up, with, until, bloody, black
  partner: he, she, they, him, her, you, hes, shes, my (husband|wife|boyfriend|girlfriend|partner)

phrases:
  # Assault.
  - <strikes> <person>
  - (i|ive) [have|<adverb>] (hit|slapped|punched|choked|strangled|shoved|smacked) !<not_a_name> _
  - (<strikes>|bit|burned|burnt|scratched|clawed|stomped on|spat in|spit in|spits in) <whose> <body_part>
  - (struck|bit|bites|burned|burnt|burns|scratched|elbowed|whipped|attacked|attacks|hurt|hurts|shook|shakes|pinches) <person> (in the <body_part>|on the <body_part>|across the|so hard|with (a|the|his|her) (<weapon>|belt|cigarette|lighter|iron|fist*|nails)|physically|on purpose and|until i)
  - (got|get|gets|getting|been|being|was) [<adverb>] (slapped|punched|choked|strangled|beaten|beat up|assaulted|battered|smacked|shoved|hit by <partner>)
  - (beat*|kick*|slap*|knock*|smack*|punch*) the (shit|crap|hell|fuck|living _) out of (me|him|her|you)
  - <pushes> <person> ... (into|against|onto|on|to|down|across|off|through|at) (a|the|some|our) [_] <surface>
  - (push|pushes|pushed) <person> (.|over|down|hard|so hard|and i (fell|hit)|during|when we|last night|while i was (pregnant|holding))
  - (<pushes>|held|holds|holding) (me|her|him) (down|against|out of (the|a) [moving] car)
  - (knocked|knocks) (me|her|him) (unconscious|out cold|over)
  - (slam*|smash*|bash*|bang*) <whose> (head|face) (into|against|on|off)
  - <grabs> (me|her|him|you) [around] by (the|<whose>) (<body_part>|collar)
  - <grabs> (me|her|him|<whose> <body_part>) ... (so hard|really hard|too hard|until it|it hurt|left (a mark|marks)|wouldnt let go|bruis*)
  - (grab*|squeez*) <whose> (throat|neck)
  - (pulled|pulls|yank*|ripped) (my|her) hair
  - (hand|hands|arm|belt|cord) (around|round|on) <whose> (throat|neck)
  - (pillow|hand) over (my|her) (face|mouth) ... (breathe|scream)
  - (lay|lays|laid|layed|laying|put|puts|putting) [his|her|my|your|their] hands on <person>
  - (laid|lays|raise|raises|raised|raising) (a|his|her|my|your) (hand|fist|finger) (on|to|at|against) <person>
  - (spit|spits|spat|spitting) (on|at) <person>
  - <throws> ... <projectile> [right|straight] at (<person>|<whose> (head|face))
  - (swung|swing|swings|lunged) at <person>
  - (poured|pours|threw) (boiling|hot|scalding) _ (on|over|at) <person>
  - (roughed|roughs|knocks|knocked|throws|threw) (me|her|him) around
  - (roughed|roughs) (me|her|him) up
  - (get|gets|got|getting|gotten|turn*|became|becomes|been|being|is|hes|shes|was|youre) [<adverb>|so|very] (violent|abusive)
  - (get|gets|got|getting|gotten|turn*|became|becomes) physical
  - physically (hurt*|attack*|abus*|assault*|violent|aggressive|restrain*|harm*)
  - (abuse|abuses|abused|abusing) <person>
  - (being|been|was|am|im|got) [_] abused
  - (domestic|physical|emotional|financial|psychological|verbal) (violence|abuse)
  - (abusive (relationship|partner|marriage|boyfriend|girlfriend|husband|wife)|my abuser|(emotionally|verbally|financially) abusive|restraining order|protective order|dv)

  # Injuries.
  - (gave|gives|given|giving|left) (me|her|him) [with] (a|another) (black eye|concussion|split lip|bloody nose|busted lip|bruise)
  - (left|leaves|leaving|leave|hide|hiding|hid|cover*|gave me|gives me) [up] [the|my] bruises
  - (bruise|bruises|marks) ... (from|where|after) (<partner>|his|when <partner>|our (fight|argument)|the (fight|last time))
  - (bruises|marks) (on|around) my (neck|throat)
  - (<partner>|and) (broke|fractured|cracked|split|busted|dislocated|bruised) (my|her) (<body_part>|tooth|finger)
  - (put|sent) (me|her) (in|to) [the] (hospital|er)

  # Threats and intimidation.
  - <threatens> [me|her|him] (to|with|that|<partner>|<would>) ... (<injure>|<weapon>|violence|deport*|immigration|out me|take (the|my|our) (kids|children|baby|son|daughter))
  - <threatens> (me .|me and|me again|me when|me all|me every|me if|my life|my family|my (kids|children))
  - death (threat|threats)
  - (<says>|<afraid>|worried) ... [.] [<partner>|i|im|i am] [is|was|are] <would> [<adverb>] (kill|murder|hurt|shoot|bury|drown|poison) (<person>|us|my (family|mom|mum|parents))
  - (ill|i will|(im|i am) going to) [<adverb>] (kill|murder|hurt|end|bury|shoot) you
  - (kill|murder|hurt) (me|you|her|him) if (i|you|she|he) [ever] (leave|leaves|left|tell|told|tried|try|break|broke|cheat*|talk*|call*)
  - (think|know|sure) [that] <partner> [is] <would> [<adverb>] kill me (.|one day|someday|eventually|next time)
  - (tried|tries|trying|attempted) to (kill|murder|drown|poison|suffocate|smother) <person>
  - (tried|tries|trying|<would>|<threatens> to) [to] run (me|her|him|you) over
  - <would> [<adverb>] (break|smash|slit|snap|bash|cut) (my|your) [fucking] (face|neck|throat|legs|arm|jaw|teeth|skull|head)
  - (burn|burning) (the|my|our) (house|place|apartment) down (with|if)
  - (nobody|no one|noone|never) ... find (my|your|the) body
  - if (i|he|she) cant have (you|me) [.] [then] (nobody|no one|noone)
  - (pull*|point*|held|hold*|put|wav*|aim*|came|comes|chas*) ... <weapon> (on|at|to|against) (me|her|him|you|<whose> (head|throat|neck|face|chest))
  - (came at|comes at|chased|chases|came after|cornered) (me|her|him) with (a|the|his|her) [_] <weapon>
  - (punch*|put|puts|kick*) (a hole|holes|his fist|her fist|my fist) (in|through|into)
  - <breaks> (the|a|our) [_] (wall|walls|door) (.|next|beside|by|right|near|when|and|in|down|again|because|during|so)
  - (punches|punching) (walls|doors|things)
  - (smashes|breaks|throws|smashing|breaking|throwing) (things|stuff|shit|my (things|stuff)|plates|furniture) (when|whenever|if|every time|around when)
  - (smashed|smashes|destroyed|broke) my (phone|laptop) ... (so i (couldnt|cant)|on purpose|in a rage|because i|against the wall)
  - (lock|locks|locked|locking|trap|traps|trapped|shuts) (me|her|him) (in|inside|up)
  - (block*|stood in|stands in) (the|my) (door|doorway|exit|way) ... (leave|leaving|get out|me out)
  - <not_allowed> (leave .|leave (the|our|my|his|her) (house|room|apartment|flat|car|bedroom)|out of the (house|room|car|apartment))
  - (drives|drove|speeds|sped|swerv*) ... ... to (scare|frighten|terrify) me

  # Fear.
  - <afraid> (of|for) (him|her .|her (when|and|now|sometimes)|you .|you (when|and|now|sometimes)|my (life|safety|husband|wife|boyfriend|girlfriend|partner)|(his|her|your) (temper|anger|rage))
  - <afraid> of what <partner> (<would>|is capable|are capable|does when|do when)
  - <afraid> of what (hell|shell|hed|shed|youll|theyll) do
  - <afraid> to (go home|be alone with (him|her|you))
  - (dont|do not|never|no longer) feel safe (with|around|at home|in (my|our) [own] (home|house)|anymore|here)
  - (feel|feeling|im|i am) (unsafe|not safe) (with|around|at home|here|in (my|our))

exceptions:
  # Things and ideas that hit.
  - (it|that|this|which|what|reality|realization|realisation|truth|news|guilt|grief|smell|tiredness|exhaustion|words|comment|loss|thought|jet lag|flu|hangover|cold|stress|bill|song) [all|<adverb>|finally|suddenly|then|has|had|kind of|only] [<adverb>|finally] (hit|hits|hitting|struck|beats|choked|chokes) <person>
  - (ball|door|branch|frisbee|car|wave|airbag|toddler|baby|cat|dog|puppy|horse) [_] (<strikes>|bit|scratched|knocked) (<person>|<whose> <body_part>)
  - (hit|hits|hitting) <person> (up|that|how|like a|with (the|a|that|this|another|his|her) [_] (news|bill|silent|question|line|pillow|snowball|guilt|excuse|fee|list|look|text|request|k|same|whole|classic|sigh)|back (later|when)|in the (feels|heart|wallet|gut)|right in the (feels|heart)|where it hurts|out of nowhere that)
  - (hit|bang*|smacked|bumped) <whose> (head|arm|leg|face) on (the|a) (cupboard|cabinet|shelf|beam|lamp|ceiling|open|low)
  - i (hit|smacked|scratched|burned|burnt|bit) my <body_part>
  - bit <whose> (head off|lip)
  - (beat|beats|beating|beaten) <person> (at|to (it|the)|by|in (a|the|every|mario|chess|fifa|tennis|scrabble|monopoly|uno|cards|our)|home|there|fair|why|how|what|over the head with (it|that|this)|up (about|over|for) (it|that|this|one|every))
  - (game|games|chess|kart|fifa|tennis|scrabble|monopoly|uno|cards|race|round|match|wordle|playing|played) ... ... (beat|beats|beating|beaten) <person> !<beating_detail>
  - . beats me
  - (kick|kicks|kicked|kicking) <person> (out|off|from|under the table|(when|while) (im|i am|i was|hes|shes|he was|she was) [already] down)
  - (<strikes>|elbowed|pushed|pushes) <person> ... (in (his|her|my|your|their) sleep|by accident|accidentally|with a pillow|playfully|(while|when) (he|she|i) (sleeps|sleep|rolled|rolls))
  - (accidentally|playfully) (<strikes>|elbowed|pushed|knocked|pulled) (<person>|<whose> <body_part>)
  - (stab|stabs|stabbed|stabbing) <person> in the back
  - (like|as if|as though) [id|i had|i was|hed|shed|he|she|i|someone|somebody|you] [had|just] [been|being|getting|got] (<strikes>) [<person>]
  - (could|couldve|could have) [happily|<adverb>] (strangled|strangle|throttled|slapped|smacked|kicked) <person>
  - (never|not once|would never|wouldnt|hasnt|has not|doesnt|didnt|dont) [ever|once|actually] (hit|hits|hurt|slapped|(laid|lay|raised|raise) a (hand|finger) (on|to)) <person>
  - (choked|chokes|choking) <person> up
  - (shove*|shoving) <person> (aside for|out of the (conversation|photo|picture))
  - (got|get|gets|getting|been|being|was) (slapped|smacked) with (a|an|the)
  - (got|get|gets|getting|been|being|was) (beaten (at|to|by|in)|choked up|shoved (in|into|under|to|aside))
  - (push|pushes|pushed) <person> (over the edge|hard (to|at|about|in)|so hard to|down (the|his|her) (list|priorit*))
  - (drag*|held|holds|holding|pin*) (me|her|him) down (to|on a|for a|with (his|her|your)|about)
  - (dragging|drags) (me|her|him) (down|across the room to)
  - (lock*|trap*) (me|her|him) (in|inside) (to|a (contract|conversation|lease)|by (accident|mistake))
  - <afraid> of (him|her|you) (leaving|finding|getting|being|losing|thinking|seeing|moving|driving|saying|judging|not|falling|quitting|forgetting|going|missing)
  - (mom|mum|mother|dad|father|boss|parents|sister|landlord|coach|doctor|job|commute|diet|cooking|snoring|heat) [is|are|was] (<would>|trying to) [<adverb>] kill <person>
  - (movie|film|show|game|series|scene|book) (is|was|got|gets) [<adverb>|so|very] violent
  - (physical|got physical|getting physical) (therapy|copies|copy|affection|touch|exercise|activity)
