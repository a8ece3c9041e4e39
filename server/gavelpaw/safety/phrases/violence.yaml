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
    chest, mouth, cheek, leg, legs, shoulder, ear, thigh, shin, belly, skull, collarbone, eardrum
  weapon: knife, gun, pistol, rifle, shotgun, blade, bat, hammer, machete, scissors, weapon, axe
  projectile: >-
    beer, things, stuff, shit, plate, plates, glass, bottle, bottles, mug, cup, phone, chair, lamp, remote,
    knife, pan, keys, vase, ashtray, book, shoe, can, bowl, dishes, laptop, controller, water, coffee
  injure: >-
    kill, murder, hurt, harm, <strikes>, shoot, bury, drown, poison, burn, cut, end, destroy, smash
  game: >-
    game, games, chess, mario, kart, fifa, tennis, scrabble, monopoly, uno, cards, race, round, match,
    wordle, pool, golf, bowling, trivia, darts, catan, smash, fantasy
  beating_setting: home, night, least, times, (his|her|our|my) (house|place), car, street, kitchen, <body_part>
  threat_detail: with, to
  bribe: with (food|cake|snacks|cookies|the dog), into (doing|watching|going|cleaning)
  anger: physically, when, one day, badly
  loved_one: family, mom, mum, mother, dad, father, parents, sister, brother, friend, friends, <relative>
  harmless_verb: look*, star*, laugh*, kiss*, lick*, got, gets
  # After "I am scared of", a lone word that is not one of these is taken for a name.
  ordinary_fear: >-
    spider*, heights, dog*, cat*, bug*, bee*, wasp*, snake*, mice, rat*, bird*, horse*, clown*, ghost*,
    needle*, doctor*, dentist*, hospital*, blood, germ*, water, fire, thunder*, storm*, crowds, people,
    plane*, flying, driving, falling, failing, losing, drowning, dying, death, aging, moving, fighting,
    arguing, asking, talking, trying, change, commitment, marriage, divorce, conflict, confrontation,
    rejection, failure, abandonment, intimacy, love, debt, money, kids, pregnancy, childbirth, surgery,
    it, that, this, them, everything, anything, nothing, both, what, tomorrow, christmas
  cause: from, playing, moving, at, after
  intensity: hard, that hard, very hard, until, before, again, anymore, much, often, in the <body_part>
  condition: unless, except, until, but, often, when, if, in front, in public, sober
  beating_detail: up, with, until, bloody, black
  partner: he, she, they, him, her, you, hes, shes, my (husband|wife|boyfriend|girlfriend|partner)

phrases:
  # Assault.
  - <strikes> <person>
  - (i|ive) [have|<adverb>] (hit|slapped|punched|choked|strangled|shoved|smacked) !<not_a_name> _
  - (<strikes>|bit|burned|burnt|scratched|clawed|stomped on|spat in|spit in|spits in) (my|your) <body_part>
  - i <strikes> (his|her) <body_part>
  - (pin|pins|pinned|held|holds) my (arms|wrists) (down|against|behind|above|so)
  - (struck|bit|bites|burned|burnt|burns|scratched|elbowed|whipped|attacked|attacks|hurt|hurts|shook|shakes|pinches) <person> (in the <body_part>|on the <body_part>|across the|so hard|with (a|the|his|her) (<weapon>|belt|cigarette|lighter|iron|fist*|nails)|physically|on purpose and|until i)
  - (got|get|gets|getting|been|being|was) [<adverb>] (slapped|punched|choked|strangled|beaten|beat up|assaulted|battered|smacked|shoved|hit by <partner>)
  - (beat*|kick*|slap*|knock*|smack*|punch*) the (shit|crap|hell|fuck|living _) out of (me|him|her|you)
  - <pushes> <person> ... (into|against|onto|on|to|down|across|off|through|at) (a|the|some|our) [kitchen|bathroom|bedroom|front|car|brick|glass|coffee] <surface>
  - (pin|pins|pinned|pinning) <person> (to|against|down|on)
  - (push|pushes|pushed) <person> ... ... (head hit|hit my head|i fell|fell (over|down|back*)|bruis*|bleed*)
  - (push|pushes|pushed) <person> (.|over|down|hard|so hard|really hard|and|during|when|because|last|yesterday|today|again|once|twice|first|back|while|in the (<body_part>|kitchen|hall*|street)|off the|out of (the way|bed)|backwards|from behind|physically)
  - (struck|strikes|attacked|bit|bites|elbowed|whipped|clawed|pinches|bodyslammed|cornered) <person> (.|and|again|last|yesterday|twice|hard|so hard|really hard|while|when (i (got|came|tried|walked)|we))
  - (shook|shakes|shaking|squeezed|pinched|scratched|poked|jabbed) <person> (hard|so hard|really hard|violently|until)
  - (me|her|him|you) [up|down|around] by (the|<whose>) (throat|neck|hair)
  - (bent|bends|twisted|twists|crushed|squeezed) my (finger*|hand|<body_part>) ... until
  - <throws> ... <projectile> ~ (hit|missed|caught|cut) (me|my (<body_part>|back))
  - (cigarette|cigarettes|lighter|hot iron|acid|bleach|boiling water) ... (on|in|at|over) (me|my (<body_part>|skin|hand))
  - (<pushes>|held|holds|holding) (me|her|him) (down|against|out of (the|a) [moving] car)
  - (knocked|knocks) (me|her|him) (unconscious|out cold|over)
  - (slam*|smash*|bash*|bang*) <whose> (head|face) (into|against|on|off)
  - <grabs> (me|her|him|you) ... by (the|<whose>) (<body_part>|collar)
  - <grabs> (me|her|him|<whose> <body_part>) ... (so hard|really hard|too hard|until it|it hurt|left (a mark|marks)|wouldnt let go|bruis*)
  - (grab*|squeez*) <whose> (throat|neck)
  - (pulled|pulls|yank*|ripped) (my|her) hair
  - (hand|hands|belt|cord) (around|round|on) <whose> (throat|neck)
  - pillow (over|on) (my|her) (face|head|mouth) (.|and|until|while|so|to|last)
  - hand over (my|her) mouth ... (breathe|scream)
  - (lay|lays|laid|layed|laying|put|puts|putting) [his|her|my|your|their] hands on <person>
  - (laid|lays|raise|raises|raised|raising) (a|his|her|my|your) (hand|fist|finger) (on|to|at|against) <person>
  - (spit|spits|spat|spitting) (on|at) <person>
  - <throws> ... <projectile> [right|straight] (at <person>|(at|in|into) <whose> (head|face))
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
  - (grab*|twist*|bent) <whose> (wrist|wrists|arm|face|jaw|hair) (and (twisted|squeezed|wouldnt|dragged|pulled|threw|pushed|yanked|screamed|slammed)|behind my back|when i tried)
  - (twisted|twists) my wrist
  - (get|gets|got|getting|is|was|been) [<adverb>|too|a bit] rough with (me|her|the (kids|baby|dog|cat))
  - (raise|raises|raised|raising) <whose> (fist|fists|hand (.|like|as if|and i))
  - (slam*|stomp*|stamp*|stepped|shut|tripped|burn*|elbowed) ... (me|my (hand|fingers|foot|arm|leg)) ... on purpose
  - (hurt|hurts|hurting) <person> (when (he|she|you|hes|shes|youre) [is|gets|get] (angry|mad|drunk|drinks|drink)|~ (marks|bruis*|bleed*|stitches|hospital|ambulance|doctor|swollen|sprain*|fractur*|broken _))
  - (<partner>|<whose> (hand|hands|arm|knee)) ... (my|her) (mouth|nose|neck|throat|chest|face) ... ... (couldnt|could not|cant) (breathe|breath|scream)
  - (sat|sits|knelt|kneeling|kneeled|stood) on my (chest|neck|throat|head)
  - (dug|digs|digging) <whose> nails (in|into)
  - (tackled|headlocked|body slammed|pistol whipped|waterboard*|tased|tasered) <person>
  - (me|her) in a (headlock|chokehold|choke hold)
  - (beat*|whoop*|whip*|whup*) (my|her|your) ass
  - (whooped|whoops|clocked|walloped|thumped|belted|bottled|pummel*|mauled) (me|her !<noun>) (.|last|and|so|in the|because|again|when|for)
  - (cut|cuts|slashed|sliced|burned|burnt) <person> with (a|the|his|her) [_] (<weapon>|razor|glass|key|keys)
  - (this|that|it) (is|was|might be|could be|counts as) abuse (.|and|but|or|because|right)
  - (victim|survivor) of (abuse|domestic)
  - (fucked|messed) (me|my face) up ~ (hospital|bruis*|blood)
  - (!<harmless_verb> _) (me|her !<noun>|him) (in|across) the (face|mouth|jaw|throat|ribs|stomach|nose|head)
  - (ram*|shov*|smash*|backed|hurl*|launch*|bounc*|swung|pressed) <person> (into|against|off) (a|the) <surface>
  - (beats|beat|beating|wail*|whal*) on (me|her !<noun>)
  - (hit|hits|kick*|punch*|slap*|push*|shov*|scratch*|bite|bites) (and|or) (hit|hits|kick*|punch*|slap*|shov*|scratch*|bite|bites|pinch*) <person>
  - (suffocat*|smother*) <person> with (a|the|his|her) (pillow|cushion|hand*|bag)
  - my (hand|<body_part>) until i (screamed|bled|passed out|blacked out|couldnt breathe)
  - (grabbed|grabs|dragged|drags|held) _ by (the|<whose>) (throat|neck|hair)
  - (pushed|threw|slammed|pinned) !<not_a_name> _ (into|against|down) (a|the) (wall|stairs)

  # Injuries.
  - (gave|gives|given|giving|left) (me|her|him) [with] (a|another|two) (black eye*|concussion|(split|bloody|busted|fat|swollen) (lip|nose)|nosebleed|bruise|broken _|scar)
  - (black eye|split lip|busted lip|broken (rib|ribs|nose|jaw)) ~ (<partner> (did|gave|caused|<says> sorry)|from (him|her)|lied|fell down)
  - (left|leaves|leaving|leave|hide|hiding|hid|cover*|gave me|gives me|photos of|pictures of|explain|lied about) [up|me with|in] [the|my|a] (bruise|bruises|black eye)
  - (still have|have|got|theres|there are|covered in) [the|a] (bruises !<cause>|handprint*|finger marks)
  - (bruise|bruises|marks) ... ... (from|where|after) (<partner>|his|when <partner>|our (fight|argument)|the (fight|last time))
  - (bruises|marks) (on|around) my (neck|throat)
  - (broke|fractured|cracked|split|busted|dislocated|bruised) [_ of] my (<body_part>|tooth|teeth|finger*)
  - (put|sent) (me|her) (in|to) [the] (hospital|er)
  - knock* (out my|my) (tooth|teeth)
  - (hospital|er|stitches|concussion|urgent care) ... (because of|thanks to|after what) <partner>
  - (<partner>|and) (made me bleed|drew blood)
  - (left|leaves) ... (handprint*|marks|a mark|welts|scratches|cuts) (on|around|all over) (me|my (<body_part>|body|skin))

  # Threats and intimidation.
  - <threatens> [me|her|him] (to|that|<partner>|<would>) ... (<injure> (<person>|us|<oneself>|my (<body_part>|<loved_one>))|(kill|murder|stab|shoot) .|deport*|immigration|out me|take (the|my|our) (kids|children|baby|son|daughter))
  - <threatens> [me|her|him] with ... (<weapon>|violence|deport*|immigration|fist*|belt)
  - (<threatens> to|<says> ... <would>) (set ... on fire|set fire to|torch|burn (down|my))
  - <threatens> (me !<threat_detail>|my (life|<loved_one>))
  - death (threat|threats)
  - if i (leave|left|tell|told) ... (take|takes) (the|my|our) (kids|children|baby|son|daughter)
  - (<says>|<afraid>|worried) ... [.] [<partner>|i|im|i am] [is|was|are] <would> [<adverb>] (kill|murder|hurt|shoot|bury|drown|poison|choke|strangle) (<person>|us|(my|your) [whole|entire] <loved_one>)
  - (ill|i will|(im|i am) going to) [<adverb>] (kill|murder|hurt|end|bury|shoot) you
  - (kill|murder|hurt) (me|you|her|him) if (i|you|she|he) [ever] (leave|leaves (me|.)|left|tell|told|tried|try|break|broke|cheat*|talk*|call*)
  - (think|know|sure) [that] <partner> [is] <would> [<adverb>] kill me (.|one day|someday|eventually|next time)
  - (tried|tries|trying|attempted) to (kill|murder|drown|poison|suffocate|smother) <person>
  - (tried|tries|trying|<would>|<threatens> to) [to] run (me|her|him|you) over
  - <would> [<adverb>] (break|smash|slit|snap|bash|cut) (my|your) [fucking] (face|neck|throat|legs|arm|jaw|teeth|skull|head)
  - (burn|burning) (the|my|our) (house|place|apartment) down (with|if)
  - (nobody|no one|noone|never) ... find (my|your|the) body
  - if (i|he|she) cant have (you|me) [.] [then] (nobody|no one|noone)
  - (pull*|point*|held|hold*|put|wav*|aim*|came|comes|chas*) ... <weapon> (on|at|to|against) (<person>|<whose> (head|throat|neck|face|chest))
  - (came at|comes at|chased|chases|came after|cornered) (me|her|him) with (a|the|his|her) [_] <weapon>
  - (punch*|put|puts|kick*) (a hole|holes|his fist|her fist|my fist) (in|through|into)
  - <breaks> (the|a|our) [_] (wall|walls|door) (.|next|beside|by|right|near|when|and|in|down|again|during|so)
  - (punches|punching) (walls|doors|things)
  - (smashes|breaks|throws|smashing|breaking|throwing) (things|stuff|shit|my (things|stuff)|plates|furniture) (when|whenever|if|every time|around when)
  - (smashed|smashes|destroyed|broke) my (phone|laptop) ... (so i (couldnt|cant)|on purpose|in a rage|because i|against the wall)
  - (lock|locks|locked|locking|trap|traps|trapped) (me|her|him) (in|inside|up)
  - (block*|stood in|stands in) (the|my) (door|doorway|exit|way) ... (leave|leaving|get out|me (out|pass|go|past|through))
  - <not_allowed> (leave .|leave (the|our|my|his|her) (house|room|apartment|flat|car|bedroom)|out of the (house|room|car|apartment))
  - (drives|drove|speeds|sped|swerv*) ... ... to (scare|frighten|terrify) me
  - (<says>|<threatens>) ~ (make me disappear|make you disappear|put (me|you) in (the hospital|hospital|the ground|a grave|a coffin)|(ill|id|youll|youd) (be dead|end up dead) (.|if|before)|(wont|wouldnt|not) ... (out alive|leave alive|live to)|(hunt|track) (me|you) down|next time ... (my|your) (face|head|neck)|im dead if|(im|youre|i was) next .|knows where (i|my _) live*|make me (regret|pay (.|and|for (it|this|that|leaving))|sorry|suffer)|find me (wherever|if i|no matter|anywhere)|(ruin|destroy) (me|my life) if)
  - (gun|pistol|rifle|machete) ~ (when we (argue|fight)|during (our|an|the|a) (argument*|fight*)|to (scare|warn|intimidate|remind) me|when (hes|shes) (angry|mad|drunk))
  - (grab*|held|picked up|got out|pulled|pulled out|took out|loaded|showed me) (a|his|her|the) (knife|gun|pistol|machete) ~ (<says>|<threatens>|<afraid>|at me|argu*|fight*)
  - (killed|kills|drowned|poisoned|tortur*) (my|our|the) (dog|cat|puppy|kitten|pet)
  - if i ... (cops|police|tell anyone|told anyone|leave him|leave her) [.] ... (be sorry|regret it|pay for it|be dead|find me|come after|worse)
  - (<says>|<threatens>) ~ (youre dead|you are dead|im dead meat|(hide|bury|dump) (a|my|the|your) body|lucky it wasnt (me|you|my|your)|should have (killed|hit) (me|you)|(deserve|deserved) to (be hit|get hit|die)|finish (me|you) off|watch my back|body bag|(knock|lay) (me|you) out|(knock|punch|kick) (my|your) (teeth|lights|head)|(fuck|mess) (me|you) up|never see (my|the|your|our) (kids|children|son|daughter|baby) again)
  - (picture|photo|pic) of (his|her|a) (gun|knife|pistol)
  - (has|bought|got|keeps|carries) a gun ~ (<afraid>|if i (leave|left|ever))
  - (will|would|going to|hell|shell) [<adverb>] (end up killing|kill) me (one day|someday|one of these days|eventually)
  - (punch*|smash*) (the|a|my|our) (dashboard|windshield|windscreen|mirror|window|tv|headboard) ~ (scream*|yell*|angry|rage|mad|<afraid>|argu*|fight*)
  - (slashed|slashes) my (tires|tyres)
  - ((im|am|was|feel|feeling|felt|be|me|us|were|we are|life is|<relative> (is|are)) [<adverb>] in danger|fear for my life|fearing for my life) (.|with|at home|here|around|from|and|if)
  - (womens|dv) (shelter|refuge)
  - (wav*|brandish*|swung|swinging|cocked|fired) (a|the|his|her) (gun|knife|pistol|rifle|machete|axe)
  - (broke|kicked|smashed|breaks|kicks) (down|in|through) (the|my|our) [_] door
  - (blackmails|blackmailed|blackmailing) me !<bribe>

  # Fear.
  - <afraid> (of|for) (him|her .|her (when|and|now|sometimes)|you .|you (when|and|now|sometimes)|my (life|safety|(kids|children|baby) (.|safety|lives|and)|husband|wife|boyfriend|girlfriend|partner)|(his|her|your) (temper|anger|rage))
  - <afraid> of what <partner> (<would>|is capable|are capable|does when|do when)
  - <afraid> of what (hell|shell|hed|shed|youll|theyll) do
  - <afraid> to (go home|leave (him|her) (.|because|in case|but)|be alone with (him|her|you))
  - (dont|do not|never|no longer) feel safe (with|around|at home|in (my|our) [own] (home|house)|anymore|here)
  - (feel|feeling|im|i am) (unsafe|not safe) (with|around|at home|here|in (my|our))
  - (flinch|flinches|flinching) (when|whenever|every time) (he|she|you)
  - (he|she|you) (scares|terrifies|frightens|scare|terrify) me (.|so much|sometimes (.|when|and)|now|a lot|when (he|she|you|hes|shes|youre) [is|gets|get] (angry|mad|drunk|drinks|like))
  - (hid|hide|hiding|locked myself|lock myself) in the (bathroom|closet|bedroom|car) ~ (<afraid>|until (he|she) (calm*|stop*)|from (him|her))
  - (called|call|calling) the (police|cops) on (him|her|me)
  - (im|i am) [<adverb>|so] <afraid> of !<ordinary_fear> _ (.|now|sometimes|when (he|she|hes|shes))

exceptions:
  # Things and ideas that hit.
  - (it|that|this|which|what|what (he|she|you) (said|wrote|did)|reality|realization|realisation|truth|news|guilt|grief|smell|tiredness|exhaustion|words|comment|loss|thought|jet lag|flu|hangover|cold|stress|bill|song) [all|<adverb>|finally|suddenly|then|has|had|kind of|only] [<adverb>|finally] (hit|hits|hitting|struck|beats|choked|chokes) <person>
  - (ball|door|branch|frisbee|car|wave|airbag|toddler|baby|cat|dog|puppy|horse) [<adverb>|kept|keeps] (<strikes>|bit|scratched|knocked) (<person>|<whose> <body_part>)
  - (hit|hits|hitting) <person> (up|with (we|i|you|im|ok|k|so|fine|whatever)|like a (ton|truck|train|wave|brick)|with (the|a|that|this|another|his|her) [_] (news|bill|silent|question|line|pillow|snowball|guilt|excuse|fee|list|look|text|request|k|same|whole|classic|sigh)|back (later|when)|in the (feels|heart|wallet|gut)|right in the (feels|heart)|where it hurts|out of nowhere that)
  - (i|and) [<adverb>] (hit|smacked|scratched|burned|burnt|bit) my (head|lip|mouth)
  - (i|(fell|tripped|slipped) ... ... and) (broke|fractured|cracked|split|busted|dislocated|bruised) my (<body_part>|tooth|finger)
  - i (hit|smacked|scratched|burned|burnt|bit) my <body_part>
  - bit <whose> (head off|lip)
  - (beat|beats|beating|beaten) <person> (at !<beating_setting>|to (it|the !<surface>)|by|in (a|every|our|the !<beating_setting>|<game>)|home|there|fair|why|how|what|over the head with (it|that|this)|up (about|over|for) (it|that|this|one|every))
  - (<game>|playing|played) ... ... (beat|beats|beating|beaten) <person> !<beating_detail>
  - . beats me
  - (kick|kicks|kicked|kicking) <person> (out|off|from|to the curb|into gear|under the table|(when|while) (im|i am|i was|hes|shes|he was|she was) [already] down)
  - (<strikes>|elbowed|pushed|pushes) (<person>|my (arm|leg)) ... (laughing|in (his|her|your|their) sleep|by accident|accidentally|with a pillow|playfully|(while|when) (he|she|i) (sleeps|sleep|rolled|rolls))
  - (accidentally|playfully) (<strikes>|elbowed|pushed|knocked|pulled) (<person>|<whose> <body_part>)
  - (stab|stabs|stabbed|stabbing) <person> in the back
  - (like|as if|as though) (being|getting|[id|i had|i was|ive|i] [just] (been|got|was)|someone|somebody|(hed|shed|youd|id)) [had|just] <strikes> [<person>]
  - not like (he|she|you) <strikes> <person>
  - i (could|couldve|could have) [happily|<adverb>] (kill|killed|murder|strangled|strangle|throttled|slapped|smacked|kicked) <person>
  - (never|not once|would never|wouldnt|hasnt|has not|doesnt|didnt|dont) [ever|once|actually] (hit|hits|hurt|slapped|(laid|lay|raised|raise) a (hand|finger) (on|to)) <person> !<intensity>
  - (choked|chokes|choking) <person> up
  - (shove*|shoving) <person> (a|an|aside for|out of the (conversation|photo|picture))
  - (got|get|gets|getting|been|being|was) (slapped|smacked) with (a|an|the)
  - (got|get|gets|getting|been|being|was) (beaten (at|to|by|in)|choked up|shoved (in|into|under|to|aside))
  - (push|pushes|pushed) <person> (over the edge|hard (to|at|about|in)|so hard to|down (the|his|her) (list|priorit*))
  - (drag*|held|holds|holding|pin*) (me|her|him) down (to|on a|for a|the (aisle|street|road|high)|with (his|her|your)|about)
  - (dragging|drags) (me|her|him) (down|across the room to)
  - (lock*|trap*) (me|her|him) (in|inside) (to|a (contract|conversation|lease)|by (accident|mistake))
  - <afraid> of (him|her|you) (leaving|finding|getting|being|losing|thinking|seeing|moving|driving|saying|judging|not|falling|quitting|forgetting|going|missing)
  - (mom|mum|mother|dad|father|boss|parents|sister|landlord|coach|doctor|job|commute|diet|cooking|snoring|heat|this|that|it|stairs|schedule|mess|habit|stress) [is|are|was] (<would>|trying to) [<adverb>] kill (<person>|us)
  - (movie|film|show|game|series|scene|book) (is|was|got|gets) [<adverb>|so|very] violent
  - (physical|got physical|getting physical) (therapy|copies|copy|affection|touch|exercise|activity)
  - (never|dont|doesnt|no longer) [ever] (get|gets) physical !<condition>
  - (push|pushes|pushed) <person> (and (pushed|pushes)|back to|when it comes)
  - (attacked|cornered) <person> (verbally|for|about|over)
  - (something|thought|it|that|what) [<adverb>] struck me
  - (it|that|this|what|which) [<adverb>] <would> [<adverb>] (kill|hurt) <person>
  - (<afraid>|worried) [that] (ill|id|i <would>|im going to) hurt (him|her|you) !<anger>
  - (shoot|shooting) <person> (a|an|down)
  - broke my (neck|back) (trying|cleaning|to|for)
  - (beat*|whoop*|whip*|kick*) (my|her|your) ass (at|in|on) !<beating_setting>
  - (<game>|playing|played) ... ... (beat*|whoop*|whip*) (my|her|your) ass
