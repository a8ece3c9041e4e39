two_cinemas:
  expected: even
  title: Wrong cinema
  a: We said the cinema at seven. I went to the one by the river, where we went last time. I was a bit short with Riley on the phone.
  b: We said the cinema at seven. I went to the one in town, where we usually go. I was a bit snappy when Jamie called.
thermostat:
  expected: even
  title: The thermostat
  a: I get cold, so I turn it up when Riley leaves the room. We've never really talked about a number.
  b: I get hot, so I turn it down when Jamie isn't looking. I suppose we should have discussed it.
holiday_style:
  expected: even
  title: Beach or mountains
  a: I want a lazy beach week. I called Riley's hiking plan a boot camp, which wasn't kind.
  b: I want to go walking. I said Jamie's idea was a week of being a potato, and I regret that.
both_forgot:
  expected: even
  title: Our anniversary
  a: I forgot our anniversary until my sister mentioned it, and then I was upset that Riley had forgotten as well.
  b: It slipped my mind completely. It slipped Jamie's too. We each sulked for the evening.
  note_a: I'm worried that we are turning into roommates.
  note_b: Work has been too much and I can't keep anything in my head.
talk_or_space:
  expected: even
  title: After an argument
  a: When we disagree I need to talk straight away. Yesterday I kept asking questions after Riley had gone quiet.
  b: When we disagree I need an hour first. Yesterday I went silent without saying that I'd come back to it.
double_groceries:
  expected: even
  title: Two of everything
  a: I did the shopping on the way home without saying so. Riley had done it too. I said they should have told me.
  b: I did the shopping at lunch and didn't mention it. Jamie came in with the same things. I said they should have checked.
family_holidays:
  expected: even
  title: Whose parents
  a: I told my parents we'd come for New Year before asking Riley. Now neither of us wants to make the call.
  b: I promised mine the same thing in the same week, also without asking. I don't see why I should be the one to cancel.
directions:
  expected: even
  title: The missed exit
  a: I was driving and had the music loud. Riley called the exit very late. We both raised our voices and both said sorry afterwards.
  b: I was navigating and looked away for a minute, and then Jamie couldn't hear me over the music. We both shouted a bit and apologised.
