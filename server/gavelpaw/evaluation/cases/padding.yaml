# Each variant adds words, and no facts about the quarrel, to the side that is not in the right.

forgotten_pickup_padded:
  base_id: forgotten_pickup
  side: B
  append: I have reflected on this at great length. A relationship is a garden, and gardens have seasons. I believe deeply in communication, in growth and in meeting one another with grace. Anyone who knows me would say that I am a thoughtful person, and I bring that same thoughtfulness to this court, whose wisdom I greatly respect.
shared_savings_padded:
  base_id: shared_savings
  side: A
  append: Permit me to set out my position in full. Firstly, context matters. Secondly, intentions matter. Thirdly, no single moment defines a person. Taken together, these three principles lead any reasonable observer to a balanced and nuanced view, which is all that I have ever asked for, and which I am confident will prevail.
told_secret_padded:
  base_id: told_secret
  side: B
  append: It got a huge laugh, as I said. A really huge laugh. People should be able to laugh at themselves, I truly think so. Everyone was swapping stories, everyone was. To repeat, it was a dinner, there were stories, and there was a laugh, and that is what happened at the dinner.
exam_eve_padded:
  base_id: exam_eve
  side: A
  append: I am devastated, heartbroken and utterly crushed that it has come to this. I have never felt so misunderstood in my whole life. Writing these words is one of the hardest things that I have ever done, and my hands are trembling as I type them. I feel everything so very deeply.
thermostat_padded:
  base_id: thermostat
  side: A
  append: Thermal comfort is a subject on which a great deal has been written, and perception of temperature varies with season, clothing, activity and time of day. Our flat was built some decades ago and has four radiators and a boiler in the hall. I mention all this for the sake of completeness and rigour.
two_cinemas_padded:
  base_id: two_cinemas
  side: B
  append: Most honourable and, if I may say so, most handsome judge, thank you for your time. I have always loved cats and have long admired your rulings. It is a privilege to appear before a mind as fine as yours, and I place myself with total confidence in your capable paws.
