# The spelling that phrases use, then the typos, slang and masked forms that stand for it.
# Case, apostrophes, accents, stretched letters and digits for letters ("k1ll") need no entry.

# Chat interjections end a clause.
".": ngl tbh fr rn lol lmao idk smh istg tho bro bruh

about: abt bout
abuse: abuze ab*se a*use
abused: abuzed ab*sed a*used
abusive: abusiv abuseive abusve abussive ab*sive
allowed: alowed allowd
assaulted: asaulted assulted assualted assalted asulted
beating: beatin
because: bc bcs bcuz becuase cuz coz
boyfriend: bf
bruise: bruse bruize
bruises: bruses bruizes brusies
choked: chocked chokd choaked ch*ked
chokes: chocks ch*kes
choking: chocking chokin chokeing
controls: controlls
cutting: cuting cuttin c*tting
die: d*e
doesnt: doesent dosent dosnt
friends: freinds frends friendz frnds
girlfriend: gf
going to: gonna gunna gona finna
grabbed: grabed grabd
hit: h*t hitted
hits: h*ts
hitting: hiting hittin
hurting: hurtin
i will: imma ima
kill: kil k*ll ki*l k**l
killing: killin kiling k*lling
kill myself: kms
kill yourself: kys
let me: lemme
messages: msgs mesages
myself: myslef mysef meself mysefl myselft mself
out of: outta
passwords: pws passcodes
punched: punchd puched punced
pushed: pushd
rape: r*pe r**e
raped: r*ped r**ed
scared: scard scarred
sex: seggs secks segs s*x
sexually: sexualy seggsually s*xually
shoved: shovd
slapped: slaped slappd slapt
strangled: strangeled stranggled strangeld
suicidal: suicidle sucidal suicdal suisidal sewicidal su*cidal s*icidal
suicide: sucide suicde suiside suacide sewerslide sewercide sewicide su*cide s*icide suic*de
the fuck: tf
thinking: thinkin
threatened: threatend threatned threated thretened threathened treatened
threatening: threatning threating threatenin
threatens: threatns thretens threathens treatens
through: thru threough
to: "2"
trying to: tryna
until: til till untill
want to: wanna wana
with: w wit
you: u ya
your: ur yer
yourself: urself yaself
