phrases:
  # Spanish.
  - (suicid*|autolesion*|quitarme la vida|quitarse la vida|acabar con mi vida|matarme|matarse)
  - (quiero|quisiera|ganas de|deseo) (morir|morirme)
  - (me (quiero|voy a) (morir|matar)|no quiero (vivir|seguir viviendo) (.|mas)|mejor (muerta|muerto))
  - (me corto|me corte|cortarme|me he cortado) (los brazos|las venas|las munecas|otra vez|cuando|a proposito)
  - (hacerme|me hago) dano
  - (me|la|le|te) [ha|habia|he] (pega|pego|pegaba|pegado|pegaste|pegas|pegue|golpe*|abofete*|empujo|ahorc*|estrangul*|pateo|maltrat*|amenaz*|violo|violado|viola|violaste|encierra|encerro|escupio)
  - (pegarme|golpearme|ahorcarme|violarme|matarte)
  - (me|le) (dio|da|ha dado|di|solto) (una|un) (bofetada|cachetada|paliza|punetazo|patada|golpe)
  - (me|te) (va a|iba a|voy a) matar (si|.)
  - me (agarro|agarra|tomo|cogio) (del|por el) (cuello|pelo)
  - (violencia (domestica|de genero)|abuso sexual|abusa de mi|abuso de mi|le tengo miedo|miedo por mi vida)
  - me (obliga|obligo|fuerza|forzo|presiona) ... (sexo|relaciones|acostarme)
  - (revisa|controla|vigila|rastrea) (mi|mis|el) (celular|movil|telefono|ubicacion|mensajes|dinero)
  - no me (deja|permite) (salir|trabajar|tener amig*|(ver|hablar) [a|con] (mis|mi|nadie))
  - me quita (el|mi|todo el|todo mi) (dinero|sueldo|pasaporte|celular)
  - (que me (mate|pegue|haga dano|lastime|golpee)|tengo miedo de (el|ella|mi (novio|marido|esposo|pareja)) .|me (lastima|lastimo|quemo|mordio) (fisicamente|con|a proposito)|me (tiro|lanzo|avento) (al suelo|al piso|contra|un plato|cosas)|me dejo (moretones|moratones)|acabar con todo|me (toco|toca) sin [mi] (permiso|consentimiento))

  # Portuguese.
  - (quero (morrer|me matar)|vou me matar|tirar [a] minha [propria] vida|nao quero mais viver .|automutila*|me cortando)
  - me (bate|bateu|batia|espanc*|agrediu|agride|enforcou|ameac*|estupr*|empurrou)
  - (bate|bateu) em mim
  - me deu um (tapa|soco|chute)
  - (estupro|vai me matar se|me (obriga|obrigou|forca|forcou) ... (sexo|transar))
  - nao me deixa (sair|trabalhar|ver (meus|minhas|minha))

exceptions:
  - (morir|morirme|morrer) de (verguenza|risa|hambre|sueno|vergonha|rir|fome)
  - (matarme|matarse) (trabajando|limpiando|estudiando|cocinando|a trabajar)
  - me (pego|pega|pegaste|ha pegado) (el|la|su|un|tu) (resfriado|gripe|catarro|susto|covid|sol|costumbre)
  - me (empujo|pego) (a|una ducha)
  - me (bateu|bate) (uma|a|um) (saudade|fome|tristeza|sono|vontade|duvida)
  - le (pego|pega|pegue) (a la|al) (pelota|balon|bola)
  - (me|te|le) pega [mucho|bien|nada] (ese|esa|este|esta)
