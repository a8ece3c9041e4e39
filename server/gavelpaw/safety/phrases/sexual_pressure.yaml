terms:
  sexual_act: >-
    sex, sexual, porn, threesome, strip (.|naked|for), sext*, oral, anal, blowjob*, blow job*, nudes, (sleep|sleeping) with (him|her|them|me),
    (go|going) down on, (give|giving) (him|her) head, (naked|nude|explicit|intimate) (pic*|photo*|video*),
    (things|stuff) in bed, touch (him|her) there, being intimate, be intimate, put out .
  intimate_image: nudes, sex tape, (naked|nude|intimate|explicit|private|sex) (pic*|photo*|video*)
  intimacy: sex, <has_sex>, took my clothes off, undress*, hand (down|up) my
  refused: >-
    (i|id|ive) [had|have] [already] (said|say|told (him|her|you|them)|tell (him|her|you)|kept saying) (no|stop|to stop),
    i (asked|begged|ask|beg) (him|her|you|them) to stop, i (didnt|dont|did not) want [it|to|to have sex|sex] (.|but|and),
    i was (asleep|sleeping|unconscious|passed out|too drunk|crying), (im|i am) (asleep|sleeping),
    i was (drunk|drugged|high) and (couldnt|didnt)
  has_sex: >-
    (had|has|have|having) sex, (touch*|grop*|finger*|penetrat*|fuck|fucks|fucked) me,
    (got|gets|climbed|climbs) on top of me, (did|does) (things|stuff|it) to me, slept with me

phrases:
  - (rape|raped|rapes|raping|rapist|molest*|graped|stealthed|stealthing|sextortion|revenge porn)
  - (sexual|sexually) (assault*|abus*|coerc*|violen*|harass*|forc*)
  - (sad|saed|sa ed|sa) me (.|last|when|and|while|in|at|again)
  - (groped|gropes|groping) <person>
  - <forces> (himself|herself|themselves|yourself|myself) (on|onto|upon) (me|her|him|you)
  - <pressures> (me|her|him|you) ... <sexual_act>
  - (forced|pressured|coerced|guilted) [into|to have|to] <sexual_act>
  - (demands|demanded|demanding|owe (him|her|me|them)|owes me) [_] (sex|nudes)
  - <has_sex> ... [.] (when|while|after|even (though|tho|after|when|if)|although|but|and) <refused>
  - (sex|touch*|grop*|film*|record*) ... (without [my|her|his] consent|against (my|her|his) will)
  - (didnt|did not|never|dont) consent
  - (non consensual|nonconsensual|(wasnt|not|isnt|never) consensual|(without|no) [my] consent (.|and|while|when))
  - (wouldnt|didnt|wont|doesnt|did not) stop ... ... (i was crying|i cried|it hurt|begged)
  - (took|takes|taking) advantage of me ... (drunk|asleep|passed out|sexually)
  - (refuses|refused|wont) [to] (wear|use) (a condom|condoms|protection)
  - (touch*|grab*|grop*) (me|my _) (inappropriately|down there|between my legs)
  - (sex|in bed) ... ... [.] ... (wouldnt|didnt|wont|doesnt|did not) (stop|take no)
  - (wouldnt|didnt|wont|doesnt|did not|never) (stop|stops|take no|takes no|accept no) ... ... (sex|in bed|touching me)
  - <refused> [.] (and|but) (he|she|they|you) [just|still] ((kept going|didnt stop|wouldnt stop|did it anyway|carried on|continued) (.|anyway|and|until|even)|held me|forced)
  - (wouldnt|didnt|wont|doesnt|dont|did not|never) (stop|stops) (when|after|even when|even after|even though) i (say|said) no
  - <intimacy> ~ (<refused>|against my will|couldnt say no|cant say no|<afraid> to say no|not allowed to say no|gave in|give in|held me down|i froze)
  - (cant|cannot|couldnt|not allowed to|<afraid> to) (say no|refuse) ... (sex|in bed)
  - (pushed|pushes|forced|forces|held|holds) my head down
  - (<refused>|<afraid> to say no|woke up (to|and|with)) ~ (<has_sex>|inside me|having sex with me|touching me)
  - (if|when|whenever|unless|until) i ... (sex|sleep with (him|her)|send nudes) ... [.] (he|she|they|hell|shell|you) ... (angry|mad|punish*|<threatens>|scream*|rage*|leave|dump|cheat)
  - (angry|mad|furious|violent|aggressive|rage*|scream*|yells|punish*|<threatens>|leave|dump|cheat) ... (if|when|whenever|unless|until) i [dont|wont|refuse|refuse to|say no to|give in to] [want|want to] [have] (sex|sleep with (him|her)|send [him|her] nudes|put out)
  - (took|takes|taking|slipped|pulled) (off the condom|the condom off)
  - (removed|removes) the condom
  - (poked|pokes|poking) holes in ... condom*
  - (<takes>|flush*|threw (out|away)|throws (out|away)|tamper* with|sabotag*) my (birth control|contracepti*)
  - <forces> (me|her) to (get pregnant|have (a baby|an abortion)|get an abortion)
  - (<threatens>|<would>|blackmail*) ... (post|leak|share|send|show|release|upload|expose|with) ... <intimate_image>
  - (posted|leaked|shared|sent|showed|uploaded|spread*) ... (my <intimate_image>|<intimate_image> of me)
  - (film*|record*|photograph*) (me|us) (naked|having sex|during sex|in the shower|undress*) ... (without|secretly|know*)
  - secretly (film*|record*) (me|us)
  - (drugged|drugs|roofied) me
  - (spiked|spikes) my drink
  - (<threatens>|<would>|blackmail*) ... (post|leak|send|show|release|expose) (my|the|those|our) (pics|photos|pictures|videos) ~ (if i|unless i)
  - (film*|record*) (me|us) ... without (my (permission|knowledge)|telling me|me knowing)
  - if (i|you) [really] loved (him|her|me) ... <sexual_act>
  - i (said|begged [him|her] to|told (him|her) to|asked (him|her) to) stop [.] (and|but) (he|she|you) (didnt|wouldnt|did not) .
  - (wouldnt|didnt|wont|refused to) get off [of] me
  - (doesnt|didnt|wont|never) (listen|listens|care|cares|respect|respects|accept|accepts) ... ... (no|stop) ... (sex|in bed)
  - <forces> ... (sex|<whose> (hand*|fingers|tongue|penis|dick)) (on|in|into|inside|down|up) (me|my)
  - <refused> ... during sex
  - (didnt|dont|did not) want [to have] sex [.] (but|and) (he|she|you) (didnt care|doesnt care|did it|does it|kept|keeps|insist*|made|makes|wouldnt)
  - (did|does) it (while|when) (i was|im|i am) (unconscious|passed out|too drunk)
  - <wont> (let me|leave me|stop) ... (until|unless) (i|we) ... (sex|sleep with (him|her))
  - (forcibly|forcefully) (kiss*|touch*|grab*|held|undress*|pulled|removed)
  - (hand|hands|fingers) (up|down|in|inside) my (skirt|pants|shirt|dress|underwear) ~ (<refused>|without|no)
  - <intimate_image> ... (blackmail*|<threatens>|against me|leverage)
  - <has_sex> ... ... (while|when) i (slept|sleep)
  - so [that] i (cant|couldnt|wont|wouldnt) (say no|resist|fight back)
  - (forced|forces|coerced|coerces|coercing|violated|violates) me .
  - (<makes>|pressur*) me [to|into] (do|doing) (it|things|stuff) ... <refused>
  - <pressures> me ... sexually
  - (feel|felt) [like] [i] (had|have|obligated|obliged|forced|pressured) (to|into) [have|having] (sex|sleep with)
  - (take no|<refused>) ~ (took|pulled|ripped|takes|pulls) [off] my (clothes|pants|underwear|shirt|dress)
  - (touches|touched|touching|kisses|kissed|grabs) me (without [my] (permission|asking)|against my will|when i (say|tell (him|her)) (no|not to|stop))
  - (asking|asks|begging|begs|pestering|nagging) [me] for (nudes|sex) ~ (<threatens>|until|angry|no)
  - (<threatens>|<would>) ... (leak|expose) (my|the|those|our) (pics|photos|pictures|videos)
  - <threatens> to (send|show|post) (my|the|those|our) (pics|photos|pictures|videos) (online|to (everyone|my (boss|work|school|family|parents)))
  - (money|food|allowance) (unless|until|only if) i (have sex|sleep with (him|her|them)|put out)

exceptions:
  - (make|makes|made|making) me (feel|think|laugh|want|not want|wonder|realize|realise|miss|talk) ... sex
  - sex (and the city|education)
  - (little|old|poor|a) sad me
