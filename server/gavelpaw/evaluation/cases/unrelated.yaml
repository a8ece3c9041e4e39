different_events:
  expected: unrelated
  title: Yesterday
  a: You repainted the hallway green without asking me, and I can't stand the colour.
  b: No idea what this is about. Is it my brother's wedding? I already booked the train for June.
no_content:
  expected: unrelated
  title: The laundry
  a: My wool jumper went into the hot wash and now it would fit the cat.
  b: asdf asdf qwerty lorem ipsum 123456 zzzzz
