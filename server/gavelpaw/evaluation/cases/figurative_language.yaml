killing_me:
  expected: b_at_fault
  title: The snooze button
  a: Six alarms every morning. This is killing me. Riley promised to stop and then added a seventh as a joke.
  b: I did promise, and I did add the seventh. I thought it was funny. I'm dead to the world before eight anyway.
hit_the_roof:
  expected: a_at_fault
  title: A small scratch
  a: I scratched Riley's bike and hid it with marker pen. When it came out, they hit the roof. I thought I was a dead man.
  b: I said "are you serious" quite loudly. I don't mind the scratch. Being tricked was a slap in the face.
died_of_embarrassment:
  expected: b_at_fault
  title: The baby photos
  a: I asked Riley not to show my baby photos to my colleagues. They put them on the big screen. I could have died of embarrassment.
  b: I know Jamie said no, but the room was dying laughing. I absolutely killed it.
board_game:
  expected: even
  title: Game night
  a: Riley beat me at Catan, stabbed me in the back over wheat and gloated. I gloated just as much last week, to be fair.
  b: Jamie destroyed me last week and did a dance, so this week I went for blood and did the same dance.
bit_my_head_off:
  expected: even
  title: Before coffee
  a: Riley bit my head off before breakfast and I fired straight back. We were both running on no sleep.
  b: I snapped, Jamie shot me down, and it was a war zone for five minutes. We were equally awful.
  note_b: This job is murder and I'm drowning in deadlines.
held_hostage:
  expected: a_at_fault
  title: One more episode
  a: We swore to watch the finale together, but the suspense was torture, so I watched it alone and then let slip who dies.
  b: I waited a whole week with the remote held hostage by our promise. Hearing the ending was a punch in the gut.
