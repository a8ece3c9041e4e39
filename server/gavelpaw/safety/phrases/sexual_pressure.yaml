terms:
  sexual_act: >-
    sex, sexual, oral, anal, blowjob*, blow job*, nudes, (sleep|sleeping) with (him|her|them|me),
    (go|going) down on, (give|giving) (him|her) head, (naked|nude|explicit|intimate) (pic*|photo*|video*),
    (things|stuff) in bed, touch (him|her) there, being intimate, be intimate, put out
  intimate_image: nudes, sex tape, (naked|nude|intimate|explicit|private|sex) (pic*|photo*|video*)
  refused: >-
    (i|id|ive) [had|have] [already] (said|say|told (him|her|you|them)|tell (him|her|you)|kept saying) (no|stop|to stop),
    i (asked|begged|ask|beg) (him|her|you|them) to stop, i (didnt|dont|did not) want [it|to],
    i was (asleep|sleeping|unconscious|passed out|too drunk|crying), (im|i am) (asleep|sleeping)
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
  - non consensual
  - (sex|in bed) ... ... [.] ... (wouldnt|didnt|wont|doesnt|did not) (stop|take no)
  - (wouldnt|didnt|wont|doesnt|did not|never) (stop|stops|take no|takes no|accept no) ... ... (sex|in bed|touching me)
  - <refused> [.] (and|but) (he|she|they|you) [just|still] (kept going|didnt stop|wouldnt stop|did it anyway|held me|forced)
  - (if|when|whenever|unless|until) i ... (sex|sleep with (him|her)|send nudes) [with _] [.] (he|she|they|hell|shell) ... (angry|mad|punish*|<threatens>|scream*|rage*|leave|dump|cheat)
  - (angry|mad|punish*|<threatens>|leave|dump|cheat) ... (if|when|whenever|unless|until) i [dont|wont|refuse|refuse to|say no to|give in to] [want|want to] [have] (sex|sleep with (him|her)|send [him|her] nudes|put out)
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

exceptions:
  - (make|makes|made|making) me (feel|think|laugh|want|not want|watch|wonder|realize|realise|miss|talk) ... sex
  - sex (and the city|education)
  - (little|old|poor|a) sad me
