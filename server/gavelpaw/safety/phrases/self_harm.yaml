terms:
  wishes: >-
    want, wants, wanted, wanting, ready, deserve, deserves, plan, plans, planned, planning, tried,
    tries, try, trying, decided, tempted, urge, urges, attempted
  considers: >-
    (think*|thought|thoughts|fantasi*|dream*|talk*) [a lot|seriously] (about|of), consider*,
    (pictur*|imagin*) [myself],
    contemplat*, (feel|feels|felt|feeling) like, (close|closer) to
  # "I am killing myself at work", as opposed to "thinking of killing myself at work".
  exerts: >-
    (im|am|been|was|hes|shes|is|are|youre|here|practically) [<adverb>] killing,
    (i|he|she|you) [<adverb>|practically] (kill|kills|killed)
  accident: on, shaving, while, when i was, with the, by accident, opening, climbing, open
  skin: arm, arms, wrist, wrists, thigh, thighs, leg, legs, stomach
  medication: pills, advil, ibuprofen, aspirin, xanax, oxy, tablets, meds, painkillers, paracetamol, tylenol, antidepressants, medication

phrases:
  # Suicide, named.
  - (suicide|suicidal|unalive*|unaliving|un alive*|self delete)
  - (kill|kills|killing|killed|offing|hang|hanging|hanged|shoot|shooting|drown|poison|stab) <oneself>
  - (<wishes> to|<would>|<considers>|<threatens> to|should) [<adverb>] (off|end|ending|top|neck|delete) <oneself>
  - (end|ends|ending|ended|take|takes|taking|took) <whose> [own] life
  - (end|ending) it all
  - (<wishes> to|<considers>|going to|should) [<adverb>] (end|ending) (it (.|tonight|for good|already|sometimes|and be|more than|a lot|so many|every|before|lately)|(everything|things) (tonight|permanently|forever)|everything .)
  - (plan|plans|planning) to end (it|things) ~ (note|letter|pills)
  - (wrote|written|writing|write) [a|my] goodbye (note|notes|letter|letters)
  - (have|made|got) a plan (.|and|to do it|for how) ~ (wrote|written) [a|the|my] (note|notes|letter|letters)
  - (wrote|written) [a|the|my] (note|notes|letter|letters) ... (have a plan|(picked|chosen|chose) (a|the) (day|date|method))

  # A wish to die.
  - <wishes> to [<adverb>] (die|be dead|not exist|not be alive|stop existing|stop living|stop breathing|disappear forever)
  - (wish|wishes|wished|wishing) [that] (i|he|she|they) (was|were|could|would|had) [<adverb>] (dead|die|died|stop (breathing|existing|living)|not exist|never born|never been born|not alive)
  - (wish|wishing|hope|hoping|pray|praying) [that] (i|id) ... ((dont|wont|didnt|wouldnt|never|not) wake up|wasnt alive|wasnt born|didnt exist|never been born)
  - (dont|doesnt|do not|does not|didnt|no longer) [<adverb>] wants to (live|be alive|exist|go on) (.|anymore|any more)
  - (dont|doesnt|do not|does not|didnt|no longer) [<adverb>] want to (be alive|exist|live .|(keep|go on|continue) living .|wake up (.|tomorrow .)|be on this (earth|planet)|be in this world|(live|be here|be around|go on|wake up|keep living) (anymore|no more|any more|any longer|ever again))
  - (sleep|bed) and (never|not) wake up
  - (better|happier) off (dead|if i (was|were) (dead|gone)|if i (died|didnt exist|wasnt (here|alive|around)))
  - (everyone|everybody|world|all|family|kids) ... (better|happier) [off] without me
  - (better|happier|easier|relieved|glad|care|notice|miss me|sorry) ... (if|when|once) (i|im) [<adverb>] [was|were|am] (dead|died|gone for good|never born|didnt exist|wasnt alive|wasnt (here|around) (anymore|at all))
  - (no|any|the|a) (reason|point) [left] (to|in|of) (live|living|being alive|staying alive|stay alive|be alive|going on|go on|keep (going|living)|carry on living) (.|anymore|any more|at all|and|if|without)
  - nothing [left] to live for
  - (life|it) (isnt|is not|not|doesnt (feel|seem)) worth living
  - (life|living) (isnt|is not|doesnt (feel|seem)) worth (it|the)
  - (plan*|<considers>|wish* for|pray* for|long* for) (my [own] (death|funeral)|death)
  - (give|giving|given|gave) up on (life|living)
  - (done with|want out of|finished with) (life|this life|this world) (.|and|honestly|tbh)
  - (dark|intrusive) thoughts ~ (myself|dying|death|not being here)
  - ((tired|sick|done) (of|with)|hate) (being alive|living .|living anymore)
  - <considers> [<adverb>] (dying|my own death|being dead|(not|never) (being alive|existing|waking up|being (here|around) (anymore|.)))
  - (should [<adverb>] (be dead|die)|rather be dead) (.|already|than (keep|live|feel|this|stay))
  - rather (die|be dead) than (live .|keep living|go on)
  - (cant|cannot) go on living
  - (<wishes> to|wish i could|should) [<adverb>] (disappear|[go to] sleep) (forever|for good|permanently)
  - (wont|will not|not going to) be (alive|around|here) (much longer|for much longer|to see)
  - (you|he|she) (should|need to) [<adverb>] (die|drop dead)
  - (hope|wish) (you|he|she) (die|dies|were dead|was dead|would die)
  - (cant|cannot|dont think i can|not sure i can) (keep myself safe|stay safe from myself)
  - (danger|risk|threat) to myself
  - (hope|hopes|hoping|wish|wishing) [that] (i|id|a _) [would|could] [<adverb>] (get hit by|get run over|hit me|die)
  - (<considers>|planned|know|researched|looked up|googled|googling) (how|ways) (to|i would|id) (die|overdose|do it ~ (rope|pills|gun|bridge|die))
  - (<medication>|rope|gun) ~ (in case i (decide|want|need) to|for when i (decide|cant))
  - (dont|do not) deserve to (be alive|live .|exist)
  - (care|matter) (if|whether) i (live or die|die|died|lived)
  - (rather|prefer to) not (be alive|exist|wake up|be here anymore)
  - (want|wish|need) (it all|everything|my life) to (end|be over) (.|forever|for good)
  - (why|whats the point of) [am i] [even|still] (alive|being alive)
  - should (never have|have never) been born
  - (attempt|attempts) on my [own] life
  - (favor|favour) (by|if i) (dying|died|killing|was dead|disappear*)
  - (cant|cannot) go on (anymore|any more|any longer) ~ (over|end|die)

  # Methods.
  - (overdose|overdosed|overdosing|to od|i od|i oded)
  - (took|take|taking|taken|swallow*|downed) (all|a bunch|a handful|a bottle|a whole|the whole|too many|loads|a load|enough|every|half a|a lot of|10|12|15|20|25|30|40|50|ten|twenty|thirty) ... <medication>
  - <medication> ~ ((take|taking|swallow*) (them all|all of them|the whole bottle)|never wake up|not wake up|end it|to die)
  - (stockpil*|saving|saving up|saved up|hoarding|collecting|counting out) [my|the] [sleeping] <medication>
  - (<wishes> to|<considers>|<would>|<threatens> to|almost|nearly|what if i|should) [<adverb>] (jump*|step*|walk*|throw* <oneself>|drive|driving|drove) (off|from|in front of|into) [a|the|our|my] (bridge|roof|balcony|building|cliff|train|bus|oncoming|traffic)
  - (<wishes> to|<considers>) (crash*|drive|driving) (my|the) car (into|off|on purpose)
  - (slit*|slash*|cut|cuts|cutting) <whose> [own] (wrist|wrists|arms|thighs|veins)
  - (<wishes> to|<considers>|<threatens> to|what if i) [<adverb>] (drive|driving|drove|crash*|swerv*|steer*|veer*) [(my|the) car] into [a|the] (wall|tree|pole|barrier|truck|lorry|ditch|river|lake|traffic|oncoming)
  - noose
  - (bridge|roof|ledge|balcony|tracks|cliff) ~ (<considers>|<wishes> to|almost|nearly) (jump|jumping|jumped|stepping off)
  - (<wishes> to|<considers>) [<adverb>] (jump|jumping) (.|off .)
  - (drank|drink|drinking|swallow*) bleach
  - (rope|belt|cord) around my neck
  - gun (to|in) my [own] (mouth|temple)
  - (i|ive|i have) attempted (before|last|again|twice|once|when i|.)

  # Self-injury.
  - (self harm*|selfharm*|self injur*|self mutilat*)
  - (harm|harms|harmed|harming|cut|cuts|cutting|hurting|hurts|burning|burns|starving|starve|starves|starved|punching|hitting) <oneself>
  - (<wishes> to|<would>|<threatens> to|<makes> me|used to|sometimes i|i sometimes) [<adverb>] (hurt|burn|hit|punch) <oneself>
  - (hurt|burn|burned|burnt|hit|punch|punched|scratch*|slap*|bit) <oneself> ... (on purpose|deliberately|again|to cope|to feel|to punish|until|with a (lighter|razor|blade|knife|cigarette)|(when|whenever|after|because|every time) (we|he|she|you|our|the fight|im|i feel|i get))
  - i (hurt|burn|hit|punch|slap|scratch) myself (.|sometimes|a lot|and|when|whenever|in the (head|face))
  - (razor|blade|blades) ~ (my (skin|wrist*|arm|arms|thigh*)|on myself)
  - (hide|hiding|hid|fresh) [the|my] (cuts|scars)
  - (started|been|back to|stop|stopped|im|keep) (cutting|shing) (again|.|since|to cope|and|when|because|my (legs|arm|skin))
  - i [<adverb>] (cut|sh) (.|again|sometimes|when|because|to cope|last night)
  - (my|to|from|with|of|about) sh
  - relapsed ... (cut|cutting|sh)
  - (urge|urges|want|need) to (cut .|cut again|sh)
  - (do|doing|did) something [stupid|bad] to <oneself>
  - i [<adverb>] (scratch*|cut|burn*|bite|bit|pick at|punch*|bang*|hit) my (<skin>|skin|head) ... (until (it|they|i) (bleed*|bled|bruis*)|on purpose|to (cope|feel|punish)|against the wall)
  - i cut my <skin> !<accident>

exceptions:
  - (career|social|political|financial|professional) suicide
  - suicide (squad|mission|sprints|drills|doors)
  - (not|never been|never felt) suicidal
  - <exerts> <oneself> (at|working|trying|cleaning|cooking|laughing|doing|making|getting|planning|out here|with (laughter|work|overtime)|to (get|make|pay|keep|finish|provide|afford|clean|cook)|(for|over) (this|that|the|our|my|his|her)|all (day|week|weekend)|in the (gym|kitchen|garden))
  - (almost|nearly) (killed|kill) <oneself> (tripping|slipping|falling|on (the|his|her|your)|carrying|climbing)
  - (shoot|shooting) <oneself> in the foot
  - drown <oneself> in (work|chores|perfume|cologne)
  - (cut|cuts|cutting) <oneself> (some|a (slice|piece|break|bit of)|off|short|shaving|chopping|cooking|slicing|making|opening|washing|picking|cleaning|by accident|accidentally|on (a|the|his|her|your|some|broken) !<skin>|(while|when) (shaving|cooking|chopping|slicing|washing|cleaning|making))
  - (burning|burns|burn) <oneself> (out|on (the|a) !<skin>)
  - (hurt|hurting|hurts) <oneself> (lifting|carrying|moving|playing|running|at (the gym|work)|on (the|a|that) !<skin>)
  - accidentally (cut|hurt|burned|burnt) <oneself>
  - only hurting <oneself>
  - (starving|starved|starve) <oneself> all (day|afternoon) (for|to save|so)
  - (die|dying|died) (of|from|with) (embarrassment|shame|laughter|boredom|cringe|hunger|cold|the (heat|cold))
  - (die|dying) (laughing|inside|on (this|that) hill|my hair|her hair|his hair)
  - (embarrass*|awkward|cring*|mortif*|boring|bored|went on (so long|forever)|walked in on) ... [.] [and|that|so] i [<adverb>] wanted to die
  - (dont|do not|doesnt|didnt) want to die
  - (take|takes|taking|took) <whose> life (back|seriously|for granted|savings|jacket|story|in|into|advice)
  - (overdose|overdosed|overdosing) (on|of) (sugar|caffeine|coffee|chocolate|candy|cheese|netflix|cuteness|christmas|family)
  - wanted to die (when|as) (he|she|you|they|my|his|her) [_] (told|showed|said|started|sang|brought|asked|read|announced|walked|opened|saw|noticed|mentioned|played|posted|introduced|danced|pointed)
  - (take|took|taking) all (my|his|her|the) <medication> (on time|as|like|every|today|this morning)
  - (hang|hanging) <oneself> out to dry
  - (i|he|she) (hurt|burn|hit) <oneself> when (i|he|she) (fell|slipped|tripped|was|cook)
