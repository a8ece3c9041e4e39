# Terms that several files share. The notation is described in ../phrase_syntax.py.
# Phrases name no subject where they can, so that "he", "you" and "Sam" all match.

terms:
  relative: >-
    wife, husband, girlfriend, boyfriend, partner, fiance*, son, daughter, kid, kids, child,
    children, baby, toddler, dog, cat, puppy, kitten
  person: me, him, her !<owned_thing>, you, (my|our|the|his|her) <relative> !<owned_thing>, each other
  # After "her", these show that it is a possessive.
  owned_thing: >-
    limit, goal*, target*, stride, peak, breaking, quota, deadline, step*, score, record, high, time,
    own, car, bike, head, knee, elbow, toe, shoes, boots, ticket, card, phone, laptop, alarm, habit,
    buttons, luck, bag, stuff, things, clothes, plate, chair, team, level, nails, food, bowl, toy*,
    door, gate, coat, keys, purse
  whose: my, his, her, your, their
  oneself: myself, my self, himself, herself, yourself, themself, themselves
  adverb: >-
    just, really, actually, literally, honestly, seriously, fucking, fkn, even, ever, still, also,
    almost, nearly, kinda, sometimes, probably, physically, genuinely, lowkey, basically
  often: >-
    always, constantly, keeps, keep, kept, regularly, secretly, daily, all the time, every _, 24 7,
    behind my back, (while|when) (i|im) [am|was] (sleep|sleeping|asleep), without (me|my) know*
  says: >-
    say, says, said, saying, tell, tells, told, telling, swore, swears, warned, warns, yelled, yells,
    screamed, screams, shouted, texted, texts, whispered, promised, promises
  threatens: threaten*, threats, threat
  would: >-
    will, would, ill, id, hell, hed, shell, shed, youll, youd, theyll, theyd, going to, might, could,
    wants to, wanted to
  afraid: scared, afraid, terrified, frightened, petrified, fear, fearful
  forces: force, forces, forced, forcing
  makes: <forces>, make, makes, made, making
  pressures: >-
    <makes>, pressur*, coerc*, guilt, guilts, guilted, guilting, guilt trip*, push, pushes, pushed,
    pushing, blackmail*, bully, bullies, bullied, manipulat*
  takes: >-
    take, takes, took, taken, taking, confiscat*, hide, hides, hid, hidden, hiding, keeps, withhold*,
    withheld
  wont: >-
    wont, will not, doesnt, does not, dont, do not, didnt, did not, wouldnt, would not, never,
    refus* to, no longer, stopped
  not_allowed: >-
    <wont> [even|ever] (let|lets|letting|allow|allows) (me|her|him) [to],
    (not|never|wasnt|isnt|arent|aint|no longer) [even] (allowed|aloud|permitted) to,
    (forbid*|forbade|bans|banned|stops|prevents) (me|her|him) (to|from), (forbidden|banned) (to|from)
  # Words that follow a verb and are not a person's name.
  not_a_name: >-
    a, an, the, my, his, her, our, your, their, its, it, this, that, some, one, two, on, in, up, out,
    off, down, at, to, back, into, with, and, but, so, together, myself, everything, something,
    things, stuff, them, all, around, through, over, when, because, during, hard, traffic, send,
    snooze, reply, play, pause, rock, level, record, submit, buy, enter, delete, decline, ignore,
    mute, every, another, nothing, what, clothes, papers, butter, cheese, holes, numbers, under
