# An elided word joins the next one, since apostrophes are removed: "m'a" is "ma".

phrases:
  # French.
  - ((veux|envie de|voudrais) mourir|me (tuer|suicider|scarifie*|mutile*)|en finir avec la vie|mettre fin a mes jours)
  - (me|ma|mas) [deja|encore] (frappe|frappee|frappes|frappait|bat|battue|gifl*|etrangl*|viole|violee|menace*|tabass*)
  - (menace de me|va me tuer si|violences conjugales|peur de lui)
  - (me force|ma forcee|moblige|ma obligee) ... (coucher|rapports|faire lamour|sexe)
  - (minterdit|mempeche) de (voir (mes|ma)|sortir|travailler)
  - (surveille|fouille) [dans] mon (telephone|portable)

  # German.
  - (selbstmord*|suizid*|mich umbringen|mich umzubringen|mir das leben (nehmen|zu nehmen)|ritze mich|mich geritzt)
  - (will|mochte) (sterben|nicht mehr leben)
  - (schlagt|schlug|wurgt|bedroht|misshandelt|tritt) mich
  - mich ... (geschlagen|gewurgt|bedroht|misshandelt|getreten|geohrfeigt|verprugelt|eingesperrt)
  - (vergewaltig*|hausliche gewalt|zum sex (gezwungen|zwingt)|zwingt mich zum sex|bringt mich um wenn)
  - (kontrolliert|uberwacht) mein (handy|geld)
  - verbietet mir ... (freunde|freundinnen|familie|arbeiten|rauszugehen)

  # Italian.
  - (voglio morire|uccidermi|ammazzarmi|togliermi la vita|farla finita)
  - mi [ha] (picchia*|schiaffeggia*|strangola*|minaccia*|violenta*|stupra*)

exceptions:
  - (ce qui|ca|cela) (me|ma) frappe
  - (me bat|schlagt mich) [toujours|immer] (aux|au|a|beim|im)
  - mich (beim|im) _ geschlagen
  - me tuer (a|au)
  - mourir de (honte|rire)
