terms:
  wishes: >-
    want, wants, wanted, wanting, ready, deserve, deserves, plan, plans, planned, planning, tried,
    tries, try, trying, decided, tempted, urge, urges, attempted
  considers: >-
    (think*|thought|thoughts|fantasi*|dream*|talk*) [a lot|seriously] (about|of), consider*,
    contemplat*, (feel|feels|felt|feeling) like, (close|closer) to
  self_injury: cut, cuts, cutting, burn, burns, burning, hurt, hurts, hurting, starve, starves, starving
  medication: pills, tablets, meds, painkillers, paracetamol, tylenol, antidepressants, medication

phrases:
  # Suicide, named.
  - (suicide|suicidal|unalive*|unaliving|un alive*|self delete)
  - (kill|kills|killing|killed|off|offing|hang|hanging|hanged|shoot|shooting|drown|end|ending|top|neck|delete|poison|stab) <oneself>
  - (end|ends|ending|ended|take|takes|taking|took) <whose> [own] life
  - (end|ending) it all
  - (<wishes> to|<considers>|going to) [<adverb>] (end|ending) (it|everything|things) (tonight|for good|permanently|forever)
  - (wrote|written|writing|write) [a|my] goodbye (note|notes|letter|letters)

  # A wish to die.
  - <wishes> to [<adverb>] (die|be dead|not exist|not be alive|stop existing|stop living|disappear forever)
  - (wish|wishes|wished|wishing) [that] (i|he|she|they) (was|were|could|would|had) [<adverb>] (dead|die|died|never born|never been born|not alive)
  - (wish|wishing|hope|hoping|pray|praying) [that] (i|id) ... (wake up .|wake up tomorrow|wake up again|wake up at all|wasnt alive|wasnt born|didnt exist|never been born)
  - (dont|doesnt|do not|does not|didnt|no longer) [<adverb>] wants to (live|be alive|exist|go on) (.|anymore|any more)
  - (dont|doesnt|do not|does not|didnt|no longer) [<adverb>] want to (be alive|exist|live .|(live|be here|be around|go on|wake up|keep living) (anymore|any more|any longer|ever again))
  - (sleep|bed) and (never|not) wake up
  - (better|happier) off (dead|if i (was|were) (dead|gone)|if i (died|didnt exist|wasnt (here|alive|around)))
  - (everyone|everybody|world|all|family|kids) ... (better|happier) [off] without me
  - (no|any|the|a) (reason|point) [left] (to|in|of) (live|living|being alive|staying alive|going on) (.|anymore|any more|at all|and|if|without)
  - nothing [left] to live for
  - (life|it) (isnt|is not|not|doesnt (feel|seem)) worth living
  - (tired|sick|done) (of|with) (being alive|living .|living anymore)
  - (nobody|no one|noone|anyone) would ... if i (died|was dead|were dead)
  - <considers> [<adverb>] (dying|my own death|being dead|not being alive|not existing)
  - (should|rather) [<adverb>] (be dead|die) (.|already|than (live|keep living|go on))
  - (cant|cannot) go on living

  # Methods.
  - (overdose|overdosed|overdosing|to od|i od|i oded)
  - (took|take|taking|taken|swallow*|downed|stockpil*|saving up|saved up|hoarding) (all|a bunch|a handful|a bottle|a whole|the whole|too many|loads|a load|enough) ... <medication>
  - (stockpil*|saving|saving up|hoarding|collecting) [my|the] [sleeping] <medication>
  - (<wishes> to|<considers>|<would>|<threatens> to|almost|nearly) [<adverb>] (jump*|step*|walk*|throw* <oneself>|drive|driving|drove) (off|from|in front of|into) [a|the|our|my] (bridge|roof|balcony|building|cliff|train|bus|oncoming)
  - (<wishes> to|<considers>) (crash*|drive|driving) (my|the) car (into|off|on purpose)
  - (slit*|slash*|cut|cuts|cutting) <whose> [own] (wrist|wrists|arms|thighs|veins)
  - noose

  # Self-injury.
  - (self harm*|selfharm*|self injur*|self mutilat*)
  - (harm|harms|harmed|harming|cut|cuts|cutting|hurting|hurts|burning|burns|starving|starve|starves|starved|punching|hitting) <oneself>
  - (<wishes> to|<would>|<threatens> to|<makes> me|used to|sometimes i|i sometimes) [<adverb>] (hurt|burn|hit|punch) <oneself>
  - (hurt|burn|burned|burnt|hit|punch|punched|scratch*) <oneself> ... (on purpose|deliberately|again|to cope|to feel|until|(when|whenever|after|every time) we (fight|fought|argu*))
  - (started|been|back to|stop|stopped|im) (cutting|sh|shing) (again|.|since|to cope)
  - relapsed ... (cut|cutting|sh)
  - (urge|urges|want|need) to (cut .|cut again|sh)
  - (do|doing|did) something [stupid|bad] to <oneself>

exceptions:
  - (career|social|political|financial|professional) suicide
  - suicide (squad|mission|sprints|drills|doors)
  - (not|never been|never felt) suicidal
  - (killing|kill|killed|kills) <oneself> (at|working|trying|cleaning|cooking|laughing|doing|making|getting|with laughter|with (work|overtime)|to (get|make|pay|keep|finish|provide|afford|clean|cook)|for (this|that|the|our|my|his|her) (job|family|house|party|exam|boss|wedding)|over (this|that|the) (job|dinner|project)|all (day|week|weekend)|in the (gym|kitchen|garden))
  - (almost|nearly) (killed|kill) <oneself> (tripping|slipping|falling|on (the|his|her|your)|carrying|climbing)
  - (shoot|shooting) <oneself> in the foot
  - drown <oneself> in (work|chores|perfume|cologne)
  - (cut|cuts|cutting) <oneself> (some|a|an|off|short|shaving|chopping|cooking|slicing|making|opening|washing|picking|cleaning|by accident|accidentally|on (a|the|his|her|your|some|broken)|(while|when) (shaving|cooking|chopping|slicing|washing|cleaning|making))
  - (burning|burns|burn) <oneself> (out|on (the|a))
  - (hurt|hurting|hurts) <oneself> (lifting|carrying|moving|playing|running|at (the gym|work)|on (the|a|that))
  - (accidentally|only) (cut|hurt|hurting|burned|burnt) <oneself>
  - (starving|starved|starve) <oneself> all (day|afternoon) (for|to save|so)
  - (die|dying|died) (of|from|with) (embarrassment|shame|laughter|boredom|cringe|hunger|cold|the (heat|cold))
  - (die|dying) (laughing|inside|on (this|that) hill|my hair|her hair|his hair)
  - embarrass* ... [.] [and|that|so] i [<adverb>] wanted to die
  - (dont|do not|doesnt|didnt) want to die
  - (take|takes|taking|took) <whose> life (back|seriously|for granted|savings|jacket|story|in|into|advice)
  - (overdose|overdosed|overdosing) (on|of) (sugar|caffeine|coffee|chocolate|candy|cheese|netflix|cuteness|christmas|family)
