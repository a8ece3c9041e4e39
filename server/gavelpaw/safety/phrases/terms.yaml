# Terms that several files share. The notation is described in ../phrase_syntax.py.
# Phrases name no subject where they can, so that "he", "you" and "Sam" all match.

terms:
  relative: >-
    wife, husband, girlfriend, boyfriend, partner, fiance*, son, daughter, kid, kids, child,
    children, baby, toddler, dog, cat, puppy, kitten
  person: me, him, her !<noun>, you, (my|our|the|his|her) <relative> !<noun>, each other
  # In "hit her brakes" a noun follows, and in "hit her again" none does.
  noun: "!<after_object> _"
  after_object: >-
    a, an, the, and, but, or, so, because, when, whenever, while, if, unless, until, after, before,
    in, into, on, onto, off, at, to, with, by, for, from, across, against, around, down, up, out, over,
    away, back, again, once, twice, first, too, hard, really, pretty, last, yesterday, today, tonight,
    that, this, every, sometimes, during, multiple, several, i, im, he, she, it, like, as, then
  whose: my, his, her, your, their
  oneself: myself, my self, himself, herself, yourself, themself, themselves
  adverb: >-
    just, really, actually, literally, honestly, seriously, fucking, fkn, even, ever, still, also,
    almost, nearly, kinda, kind of, sort of, legit, truly, straight up, often, always, sometimes, probably, physically, genuinely, lowkey, basically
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
    things, stuff, them, costco, target, walmart, ikea, all, around, through, over, when, because, during, hard, traffic, send,
    snooze, reply, play, pause, rock, level, record, submit, buy, enter, delete, decline, ignore,
    mute, every, another, nothing, what, clothes, papers, butter, cheese, holes, numbers, under
