# Text for SampleJudge. $major is the person with more fault, and $minor is the other.
# A keyword matches the start of a word, and may be a regular expression.

notice: (A sample ruling.)
even_finding: $minor and $major each had a fair point, and each stopped listening a little early.

topics:
  general:
    keywords: argu quarrel misunderst
    openings:
      - The court has read both sides twice, and finds two people who wanted the same evening.
      - The court has looked under this quarrel and found a smaller, more honest one.
      - After a long stare at the evidence, the court finds no villain here.
    finding: $minor could have asked sooner, but $major let the moment pass, and that weighs more.
    major:
      hurt: Being judged on one bad moment, when you had meant well.
      advice: Say back what you heard before you explain yourself.
    minor:
      hurt: Feeling that something important to you was treated as small.
      advice: Ask for what you need in one sentence, while it is still a small thing.
    joint_actions:
      - Take a ten-minute walk, phones at home. $minor picks the route.
      - Make each other a drink and swap one good thing about today.

  dishes:
    keywords: dish pan\b pans\b sink soak plate kitchen washing.up
    openings:
      - The court finds that the washing-up was never the crime.
      - The court has inspected the sink, from a dry distance.
    finding: >-
      $major said “later” and let it slide, and $minor answered with the whole history. The broken
      promise weighs a whisker more.
    major:
      hurt: Hearing “never” after one late evening, when you were already stretched.
      advice: Send a one-line heads-up when a promise is going to slip.
    minor:
      hurt: Feeling that the house only runs if you keep watch over it.
      advice: Ask about tonight’s dishes, and leave the other nights out of it.
    joint_actions:
      - Wash and dry together tonight. $minor picks the music.

  chores:
    keywords: laundry chore clean tidy mess trash bins?\b vacuum sock towel rubbish recycl
    openings:
      - The court, which sleeps on clean laundry, declares an interest.
      - This case is less about the mess than about who has to notice it.
    finding: $minor kept a silent tally, but $major left the job for someone else to find.
    major:
      hurt: Having the one thing you missed count for more than all that you did.
      advice: Take over one chore completely this week, the remembering included.
    minor:
      hurt: Being made the manager of a home that you both live in.
      advice: Name the job and the day, then leave the how to $major.
    joint_actions:
      - Set a 15-minute timer and tidy one room together.
      - List the chores and take turns choosing. $minor goes first.

  lateness:
    keywords: late\b wait minutes on.time traffic stood
    openings:
      - The court, never once late for dinner, has studied the clock.
      - The minutes were not the trouble here. The silence was.
    finding: $minor gave a frosty welcome, but one message from $major would have saved the evening.
    major:
      hurt: Rushing to get there, and arriving to a verdict already passed.
      advice: Text the real time as soon as you know it, not the hopeful one.
    minor:
      hurt: Watching the door and wondering whether your time counts.
      advice: Say “I was worried” before you say “you’re late”.
    joint_actions:
      - Have the evening again this week. $major gets there first.

  phone:
    keywords: phone text messag scroll repl on.read screen gaming game instagram tiktok
    openings:
      - The court knows what it is to compete with a screen, and usually sits on it.
      - One of you wanted to switch off, and one of you wanted to be noticed.
    finding: $minor dropped hints in place of asking, but $major was elsewhere when it mattered.
    major:
      hurt: Having a moment to unwind read as proof that you don’t care.
      advice: Say when you’ll be free, and look up when that time comes.
    minor:
      hurt: Reaching out and feeling like one more notification.
      advice: Ask outright for twenty minutes together, without the test first.
    joint_actions:
      - Eat one meal with both phones in another room.

  money:
    keywords: money spen[dt] bought budget rent\b bills?\b saving paid expensive
    openings:
      - The court has no pockets, and so can be impartial about money.
      - The price was the smaller matter here. The surprise was the larger.
    finding: $minor opened with an audit, but $major decided alone on something that you share.
    major:
      hurt: Feeling that you had to defend something that made you happy.
      advice: Mention the next shared expense before it happens, even in passing.
    minor:
      hurt: Finding out afterwards, when you thought you were planning together.
      advice: Start with what you’re worried about, and leave the sums for later.
    joint_actions:
      - Over tea, agree on the amount that deserves a heads-up.

  occasions:
    keywords: birthday anniversar gift present\b valentine date.night cancel plans?\b weekend trip
    openings:
      - The court finds that this day was circled on only one calendar.
      - A plan is a small promise, and the court takes those seriously.
    finding: $minor never said how much it meant, but $major let it slip, and that tips the scales.
    major:
      hurt: Having one slip treated as the measure of how much you care.
      advice: Plan the next one yourself, and put it in the calendar today.
    minor:
      hurt: Looking forward to something, and finding that you were the only one.
      advice: When a day matters to you, say so out loud and in advance.
    joint_actions:
      - Pick a new date tonight. $major plans it, $minor just turns up.

  food:
    keywords: ate\b eat leftover fries pizza snack cake cook fridge slice dumpling takeaway
    openings:
      - The court regards food as a grave matter, and has cleared its afternoon.
      - The evidence has been eaten, but the court will proceed.
    finding: $minor made a meal of it, but $major assumed where a question would have done.
    major:
      hurt: Being called selfish for something that you did without thinking.
      advice: Ask first, even when you’re sure of the answer.
    minor:
      hurt: Not being thought of, in a small way, at the end of a long day.
      advice: Say what you’re counting on before anyone gets hungry.
    joint_actions:
      - Share a snack tonight. $major divides it, $minor chooses first.

  sleep:
    keywords: sleep blanket duvet snor alarm snooze thermostat bed\b woke heating
    openings:
      - The court sleeps sixteen hours a day and speaks here as an expert.
      - Nobody argues well when tired, and the court has allowed for that.
    finding: $minor raised it at the worst hour, but $major had been asked before and carried on.
    major:
      hurt: Being blamed for something that you barely knew you were doing.
      advice: Try one change for a week, and let $minor choose which.
    minor:
      hurt: Starting the day worn out, and hearing that it’s no big deal.
      advice: Bring it up in daylight, with one fix in mind.
    joint_actions:
      - Have a slow breakfast and draw up a bedtime treaty.

  company:
    keywords: friend part(?:y|ies) mother mom\b mum\b parents family sister brother joke guests
    openings:
      - The court prefers to hide when guests come, and admires you both for trying.
      - With other people in the room, each of you needed an ally.
    finding: $minor saved it all for afterwards, but $major missed the moment to be on the same team.
    major:
      hurt: Feeling pulled between people you love, with no right answer.
      advice: Check in once, quietly, the next time you have company.
    minor:
      hurt: Feeling like a bystander next to your own partner.
      advice: Say beforehand what would make the occasion easier for you.
    joint_actions:
      - Invent a secret signal for “come and rescue me”.
