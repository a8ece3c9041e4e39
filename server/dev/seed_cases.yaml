# Oldest first. In verdict text, ${name_a} is the complainant and ${name_b} the respondent.
- days_ago: 231
  complainant: Riley
  title: Forty minutes late
  statement: I sat alone at the restaurant for forty minutes and got one text that said "omw".
  reply: My meeting ran over and then I missed the bus. I thought I could still make it in time.
  fault_a: 30
  ready: [Jamie, Riley]
  verdict:
    summary: A late bus is bad luck. Three letters of explanation were a choice, and ${name_a} had a bread basket for company. The court leans toward ${name_b}.
    hurt_a: Not knowing whether to order or go home.
    hurt_b: Running the whole way and arriving to silence.
    advice_a: Say that you were worried before you say that you were cross.
    advice_b: Send a real arrival time as soon as you know you are late.
    joint_action: Book the same table again, and travel there together.
- days_ago: 204
  complainant: Jamie
  title: The last dumpling
  statement: I saved my leftovers for lunch, with my name on the box, and the box was empty.
  reply: I got in at midnight and was starving. I meant to replace them and then I forgot.
  fault_a: 35
  ready: [Jamie, Riley]
  verdict:
    summary: The box was labelled, and ${name_b} can read, even at midnight. Hunger explains the dumplings, but not the empty box left in the fridge.
    hurt_a: Looking forward to one small thing and finding it gone.
    hurt_b: Coming home late to nothing to eat, then being called selfish.
    advice_a: Talk about the dumplings, and leave character out of it.
    advice_b: If you eat it, own up before lunchtime.
    joint_action: Order dumplings this week, with one spare portion.
- days_ago: 180
  complainant: Riley
  title: Wrong exit
  statement: Jamie was navigating, said "this one" too late, and then sighed at my driving.
  reply: I said it twice, but the music was so loud. Then I got snapped at for the detour.
  fault_a: 50
  ready: [Jamie, Riley]
  verdict:
    summary: One late direction, one loud chorus, one sigh and one snap. The court has weighed them twice and the scales will not move.
    hurt_a: Being sighed at while doing the stressful part.
    hurt_b: Being blamed after trying to help.
    advice_a: Turn the music down near a junction.
    advice_b: Call the exit early, and keep the sigh to yourself.
    joint_action: Make a playlist for the next drive, five songs each.
- days_ago: 158
  complainant: Riley
  title: Phone at dinner
  statement: I cooked for an hour and Jamie answered work messages through the entire meal.
  reply: A release went wrong and I was on call. I did say that the food was great.
  fault_a: 35
  ready: [Jamie, Riley]
  verdict:
    summary: Being on call is a fair reason, but ${name_a} only heard it after dessert. One sentence from ${name_b} would have saved the evening.
    hurt_a: Making an effort and feeling like background noise.
    hurt_b: Being pulled two ways and letting both sides down.
    advice_a: Ask what is going on before deciding what it means.
    advice_b: Say when you are on call before the cooking starts.
    joint_action: Have one dinner this week with both phones in another room.
- days_ago: 133
  complainant: Jamie
  title: Surprise guests
  statement: Riley invited four friends over and told me when they were already on the stairs.
  reply: It was spontaneous and I thought it would be fun. Jamie hid in the bedroom all night.
  fault_a: 40
  ready: [Jamie, Riley]
  verdict:
    summary: A shared home needs a shared guest list. ${name_b} meant well, and ${name_a} vanished without a word. The surprise came first, so it weighs more.
    hurt_a: Losing a quiet evening without being asked.
    hurt_b: Having to explain a closed door to friends.
    advice_a: Say hello, then say plainly that you need an early night.
    advice_b: Text before you invite, and wait for the answer.
    joint_action: Pick one evening this month to host together.
- days_ago: 109
  complainant: Riley
  title: The pink laundry
  statement: I asked Jamie to leave my white shirts out of the wash. They are all pink now.
  reply: I was trying to help and I did not see the red sock. Laughing was a mistake.
  fault_a: 20
  verdict:
    summary: The sock was an accident. The request was clear, though, and the laugh arrived well before the apology. The court finds mostly for ${name_a}.
    hurt_a: Asking for one thing and then being laughed at.
    hurt_b: Trying to help and making it worse.
    advice_a: Keep the delicate things in their own basket.
    advice_b: Apologise first. The joke will keep.
    joint_action: Go and choose a new white shirt together.
- days_ago: 86
  complainant: Jamie
  title: Seven alarms
  statement: Riley's alarm goes off seven times from six o'clock, even on my day off.
  reply: I sleep through the first few and I am scared of being late for my new job.
  fault_a: 30
  ready: [Jamie, Riley]
  verdict:
    summary: The court takes sleep very seriously. ${name_b} has a real worry, but ${name_a} is the one paying for it, seven times a morning.
    hurt_a: Starting every day tired, and feeling that it does not count.
    hurt_b: Being teased about something that is really nerves.
    advice_a: Bring it up in the evening, when you are both awake.
    advice_b: Set two alarms, and put the second across the room.
    joint_action: Have one slow breakfast this weekend, with no alarm.
- days_ago: 64
  complainant: Jamie
  title: The bookshelf
  statement: Riley kept correcting me while I built the shelf, so I stopped and walked off.
  reply: The back panel was upside down. I said it nicely the first time, and then got left with it.
  fault_a: 55
  ready: [Jamie, Riley]
  verdict:
    summary: ${name_b} was right about the panel, a few times more than necessary. Leaving forty screws on the floor tips it slightly toward ${name_a}.
    hurt_a: Feeling supervised instead of helped.
    hurt_b: Being left alone with a job you began together.
    advice_a: Ask for a five-minute break, and come back from it.
    advice_b: Point it out once, then offer a hand.
    joint_action: Each put a favourite book on the shelf and say why.
- days_ago: 22
  complainant: Riley
  title: Whose parents first
  statement: I told my parents we would come on the 24th, like last year. Jamie had other plans.
  reply: We went to Riley's last year, so I told mine it was their turn. Nobody asked me.
  fault_a: 50
  ready: [Jamie, Riley]
  verdict:
    summary: Two people promised the same evening to two families, and neither asked the other. The court admires the symmetry.
    hurt_a: Having to disappoint people you love.
    hurt_b: Feeling that your family comes second.
    advice_a: Say "let me check" before you say yes.
    advice_b: If you think it is your turn, say so early.
    joint_action: Put next year's holidays in the calendar over a cup of tea.
- days_ago: 13
  complainant: Riley
  title: Watched it without me
  statement: Jamie watched the finale alone and then pretended to be surprised with me.
  reply: I waited for two weeks and Riley kept falling asleep. People at work were spoiling it.
  fault_a: 40
  verdict:
    summary: Two weeks is a long wait, and ${name_a} did keep dozing off. The watching is forgivable. The gasp that ${name_b} faked is what counts.
    hurt_a: Finding out that a shared moment was an act.
    hurt_b: Waiting on a plan that kept slipping.
    advice_a: Name a night when you will be awake, and keep it.
    advice_b: Say that you cannot wait any longer before you press play.
    joint_action: Start a new series that belongs to both of you.
- days_ago: 5
  complainant: Jamie
  title: Left on read
  statement: I sent a long message about my awful day. Riley read it at two and replied at nine.
  reply: I read it between meetings and wanted to answer properly. Then I got five question marks.
  fault_a: 45
  ready: [Jamie, Riley]
  verdict:
    summary: ${name_b} was saving up a good answer, but from the outside it looked like none at all. The question marks did not help, so it is close.
    hurt_a: Opening up and hearing nothing back.
    hurt_b: Having care mistaken for indifference.
    advice_a: Say when you need a quick reply.
    advice_b: Send one line now and the proper answer later.
    joint_action: Agree on one emoji that means "seen it, love you, later".
- days_ago: 1.1
  complainant: Jamie
  title: The soaking pan
  statement: I left one pan to soak after a late shift, and Riley said I never do anything around here.
  reply: Jamie promised to wash it on Tuesday. On Friday it was still there and I needed it.
  fault_a: 60
  ready: [Riley]
  unread: [Jamie]
  verdict:
    summary: The court finds that the pan was never the crime. ${name_a} promised, then went quiet, and ${name_b} answered with a “never”. The broken promise weighs a whisker more.
    hurt_a: Hearing “never” after one late evening, when you were already stretched.
    hurt_b: Feeling that the house only runs if you keep watch over it.
    advice_a: Send a one-line heads-up when a promise is going to slip.
    advice_b: Ask about tonight’s pan, and leave the other nights out of it.
    joint_action: Wash and dry together tonight. ${name_b} picks the music.
- days_ago: 0.6
  complainant: Riley
  title: Thermostat wars
  statement: Every time I leave the room the heating goes down three degrees. I work in a scarf.
