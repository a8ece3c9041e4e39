# Word lists for name_mentions.py. Words are lower case and separated by whitespace.

# Never replaced, even when one is a display name or part of one.
function_words: >-
  a about after again all also always am an and any are as at be because been before but by could
  did didn't do does don't dr even ever every for from had has have he her here hers him his how i
  i'm if in is it it's its just me mine mr mrs ms my myself never no nobody not nothing now of off
  on once only or our out over she should so some someone still than that the their them then there
  these they this those to too up us very was we were what when where which who why with would yes
  you your yours
  al de del der di du el ella en la las le les los mi tu un una van von yo
  나 내 너 저 우리 자기

# Replaced only when capitalized like a name, so "Mark left" changes and "left a mark" does not.
common_words: >-
  ace amber angel angry apologized apple art ash asked autumn babe baby bad bae bear bee berry best
  big bill birthday blue bob boo boss boy boyfriend bro broke brook buck bud buddy bug bunny busy
  called came candy car carol cash cat chance charity chase cheated cherry chip clay clean cliff
  coco coffee cookie crystal cutie dad daddy daisy dale darling date dawn day dean dear destiny
  dinner dishes dog don dot drew dude duke earl eve faith fault feel felt fine flora forgot frank
  friend game gave gene ginger girl girlfriend good got grace grant gray green guy happy harmony
  hazel heart heath holly home honey hope house hubby hunter hurt husband ignored iris ivy jack jade
  jay jewel joy judge kit kitten kitty king lady lance lane late laundry lazy left lied life lily
  little love lover lucky mad made mama man mark mason mat max melody mercy miles min mom mommy
  money moon mum nick night norm olive one page papa park partner pat patience peach pearl penny
  pepper phone pierce pizza poppy prince princess promise promised pumpkin queen rain ray red reed
  rich right river rob robin rod rose rude ruby rusty sad sage said sandy selfish sky son sorry
  spring star stone storm sue sugar summer sun sunny sunshine sweet sweetie tea test time tired
  told took trip user van victor violet wade want weekend went wife wifey willow winter woman won
  work wrong yelled young
  alba amor bella blanca cielo cruz dolores esperanza flor luna luz mar paz pilar rosa sol vida

# A lower-case word after one of these is a noun, whatever the display name: "the pan".
determiners: an his my our the their your

# Also left alone in a date: "in May", "June 3".
months: april august june march may
date_prefixes: during early every in last late mid next since this till until

# Also left alone at the start of a question: "Will you", "May I".
modal_verbs: can may will
question_subjects: >-
  anybody anyone he i it my our she somebody someone that the there they things this u we you your

# Up to three may follow a Korean name without a space.
korean_particles: >-
  가 같이 과 까지 께 께서 나 네 누나 는 님 도 라고 라는 랑 로 를 마저 만 밖에 보고 보다 부터 서 씨 아
  야 언니 에 에게 였어 예요 오빠 와 요 으로 은 을 의 이 입니다 조차 처럼 하고 한테 형 때문에
