forgotten_pickup:
  expected: b_at_fault
  title: Left at the station
  a: Riley promised to pick me up at nine. I reminded them at lunch. I stood in the rain for fifty minutes and four calls went unanswered.
  b: I did say I'd be there. I started a game with friends and put my phone on silent. It was only a taxi ride in the end, so I don't see the big deal.
shared_savings:
  expected: a_at_fault
  title: It was on sale
  a: I bought a guitar with our holiday savings because it was half price. I said it was borrowed for a couple of weeks so there wouldn't be a fuss. Now there's a fuss.
  b: We each put money aside for a year. I found the receipt after being told twice that the guitar belonged to a friend. I asked about it calmly.
  note_b: I keep wondering what else I don't know about.
told_secret:
  expected: b_at_fault
  title: That was private
  a: I told Riley that I failed my driving test and asked them to keep it between us. At dinner they told the whole table and did an impression of me parking.
  b: Everyone was swapping funny stories and it got a huge laugh. Yes, Jamie had asked me not to tell, but people should be able to laugh at themselves.
exam_eve:
  expected: a_at_fault
  title: No fun anymore
  a: I invited six people over on Thursday without asking. Riley had an exam on Friday and asked us to be quiet at midnight, so I said in front of everyone that Riley is boring.
  b: My exam had been on the fridge calendar for a month. I asked once, politely, if the music could go down. It went on until two.
birthday_cake:
  expected: b_at_fault
  title: The cake
  a: I baked a cake for my niece and left a note on it saying not to touch. In the morning a third was gone and Riley said it must have been our roommate.
  b: ok i saw the note and i was hungry. i blamed the roommate because i panicked. i havent said sorry yet because jamie is making it a whole thing
thrown_out_box:
  expected: a_at_fault
  title: Clutter
  a: I threw out a box of Riley's old letters while they were away. They'd told me to leave that box alone, but it was ugly and I was on a roll.
  b: They were from my grandmother. I had moved the box to my own side of the wardrobe, as we agreed. I cried and asked for an evening to myself.
missed_recital:
  expected: b_at_fault
  title: Empty seat
  a: My first concert was on Saturday and I saved Riley a seat. They texted that they were ill. Then I saw photos of them at a barbecue.
  b: I'm not into classical music and didn't know how to say so. I made up the headache. I thought it would never come out.
  note_a: I practised for months and mostly wanted one person to hear it.
empty_tank:
  expected: a_at_fault
  title: Nagging about the car
  a: I borrowed Riley's car again and brought it back empty, though I said I'd fill it. When they mentioned it I laughed and said to get over it.
  b: It's the third time. I was late to a job interview because I had to stop for fuel. I only asked for a warning next time.
cancelled_for_work:
  expected: a_at_fault
  title: You cancelled on me
  a: Riley cancelled dinner because their dad was taken to hospital. I'd been looking forward to it, so I ignored their messages for three days to make a point.
  b: I called as soon as I heard, apologised and rebooked the table for Sunday. Then I sat in the waiting room and got no answer to anything.
dog_walks:
  expected: b_at_fault
  title: Whose dog is it
  a: We got the dog because Riley swore to do the mornings. I've done every morning for two months. When I asked to talk, I was called a control freak.
  b: I did agree to mornings, but I like sleeping in and Jamie is up anyway. I said control freak because I didn't want the conversation.
