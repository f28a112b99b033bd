import type { GuidePages } from '../guide-pages';

const quickStart = `
Keyplate trasforma questo schermo in un fondale per il chroma key: la scena. Lo schermo resta acceso e ogni modifica viene salvata. Non serve un account e i tuoi dati restano su questo dispositivo.

1. Tocca con tre dita, o tieni premuto, per aprire il menu.
2. Scegli un fondale in **Colore**.
3. Scegli una **Disposizione** in **Marker**.
4. Tocca **Blocco take** in cima al menu.

## Blocco take

Il blocco fissa l’orientamento e la luminosità dello schermo. I tocchi non aprono più il menu e non compare alcun messaggio, ma tasti e controllo remoto continuano a funzionare. Per sbloccare, tieni premuti i due angoli superiori per 2 secondi.

## Prima di girare

- Silenzia le notifiche con Non disturbare.
- Disattiva True Tone, Night Shift o Luminosità notturna, e la luminosità automatica.
- Evita che l’attore esca dall’app con Accesso Guidato su iOS o Blocco su schermo su Android.
- In **Impostazioni**, scegli un **Orientamento** e, su un set buio, l’aspetto **Scuro**.

## Un secondo schermo

Su Android, il secondo schermo di un pieghevole o uno schermo collegato mostra il fondale e i marker, mai il menu.

> iOS duplica l’intero schermo, menu compreso. Chiudi il menu prima di girare.
`;

const color = `
Scegli uno dei 25 **Colori rapidi**, sposta i cursori o digita un colore hex. Tocca il numero di un cursore per digitarlo.

## Verde, blu o grigio

- Il verde dà la chiave più pulita con la maggior parte delle camere.
- Il blu produce meno spill sui volti ed è adatto a scene notturne e costumi verdi.
- Il grigio conserva i riflessi e dà una luce naturale, ma le dita vanno mascherate anziché bucate in chiave.

## Quanto luminoso

Valuta sul monitor della camera. Abbassa la **Luminosità** finché lo schermo non è più bruciato e non colora le dita dell’attore. In caso di flicker, alza la luminosità del dispositivo e abbassa invece questo cursore.

**Fissa la luminosità**, in **Impostazioni**, mantiene la retroilluminazione allo stesso livello in ogni take. Il tuo livello torna quando esci dall’app.

## Schermo a nero

**A nero** oscura all’istante tutta la scena e conserva il setup. Usalo per uno schermo che si accende durante l’inquadratura.
`;

const markers = `
Ogni marker andrà cancellato in post, quindi usa solo quelli che servono al tracking. Di solito bastano i quattro angoli. Aggiungine altri per un dettaglio o dove una mano ne copre uno.

## Posizionali

Una **Disposizione** li colloca tutti con un tocco. **Nuovo marker** ne mette uno al centro, fino a 12. I **Marker d’angolo** restano negli angoli quando il dispositivo viene ruotato o piegato.

Con **Modifica in scena**, trascina un marker per spostarlo o tienilo premuto per eliminarlo. I marker si agganciano alle linee centrali e tra loro.

## Rendili tracciabili

Scegli uno dei cinque stili, poi aumenta **Dimensione** e **Spessore** finché sono ben visibili sul monitor. Le croci sono adatte alle inquadrature nitide, i punti reggono la sfocatura.

- **Più scuro** e **Più chiaro** usano una tonalità del fondale, che si traccia e sparisce con la chiave.
- **Inverti** usa il colore opposto a quello del fondale.
- **Marker a cornice** aggiunge un mirino centrale e quattro guide che scorrono verso l’interno.
- **Nascondi marker** dà un passaggio pulito senza eliminarli.

## Scorrimento

Con **Segui lo swipe**, i marker seguono il dito dell’attore e rientrano dal lato opposto, così il compositor può tracciare lo scorrimento. I marker d’angolo restano fermi.
`;

const media = `
Dal basso verso l’alto, la scena disegna colore, immagine di sfondo, overlay, video, marker e testo digitato. I file vengono copiati in Keyplate, quindi puoi eliminare gli originali.

## Immagini

In **Overlay**, un’**Immagine di sfondo** copre la scena. Riduci la sua **Opacità** per far trasparire il colore.

**Aggiungi PNG** inserisce tutti gli overlay che vuoi, come una barra di stato o un pulsante a cui mirare. Selezionane uno per riordinarlo, attenuarlo o eliminarlo. Con **Posiziona** puoi trascinarlo, pizzicarlo e ruotarlo sulla scena.

## Video

**Video** contiene un MP4 o MOV, di qualsiasi peso. Puoi riprodurlo, scorrerlo, metterlo in loop, silenziarlo, ridimensionarlo e posizionarlo. Parte senza audio e si ferma sull’ultimo fotogramma, e in scena non compare alcun controllo.

> H.264 in SDR è la scelta più sicura. Una clip HDR può far sembrare più spento il fondale.

Se un file viene a mancare, al suo posto resta un segnaposto finché non tocchi **Sostituisci**.
`;

const presets = `
## Preset

**Salva attuale** conserva l’intero setup, immagini e video compresi, in un preset (fino a 20). Tocca un preset per caricarlo. Il lavoro non salvato che sostituisce resta come **Setup precedente**.

Per trasferire un preset, scegli **Esporta file** e invia il file \`.gspreset\` all’altro dispositivo. Aprilo lì oppure usa **Importa**.

> I preset non sono inclusi nei backup sul cloud. Esporta quelli che non vuoi perdere.

**Ripristina predefiniti**, in **Impostazioni**, conserva i preset e le impostazioni del controllo remoto.

## Esportazione PNG

**Esporta** disegna ogni livello visibile in un PNG: HD, 4K, 8K o a dimensione libera. **Schermo** corrisponde a questo display pixel per pixel. Un video compare con il fotogramma attuale. Condividi il risultato o usa **Salva in Foto**.

## Log dei tocchi

**Registra**, in **Esporta**, annota il momento e la posizione di ogni tocco, e lo scorrimento, finché non tocchi **Stop**. Condividi il take in CSV, così il compositor può animare l’interfaccia in sincrono. In scena non compare nulla e il testo digitato non viene mai registrato.
`;

const remote = `
Comanda la scena da TouchOSC, QLab, Companion o qualsiasi altro controller OSC.

1. Collega i due dispositivi alla stessa rete.
2. Attiva **Controllo remoto** in **Remoto**.
3. Imposta nel controller l’indirizzo indicato in **Questo dispositivo**, via UDP, sulla **Porta di ascolto** (8000 di default).
4. Invia \`/screen/toggle\` e controlla **Ultimi messaggi**.

Keyplate è in ascolto solo quando è in primo piano. Un comando senza valori funziona anche da un pulsante: la pressione lo esegue e il rilascio viene ignorato. Su una rete condivisa, attiva **Solo questo controller**.

> Non arriva nulla? Le reti Wi-Fi per ospiti spesso isolano i dispositivi. Su iOS, consenti a Keyplate l’accesso alla rete locale.

## Feedback

Attiva **Invia feedback** e compila **Indirizzo del controller**. Ogni comando riceve in risposta \`/ack\` con il suo indirizzo, poi il messaggio di stato indicato sotto: 1 o 0 per attivo o disattivato, altrimenti il valore attuale.

Un comando rifiutato invia \`/screen/error\` con \`markers_full\`, \`no_video\` o \`preset_not_found\`.
`;

const keys = `
## Aprire il menu

In **Impostazioni**, scegli **Tocco con tre dita**, **Pressione prolungata** o **Tocchi ripetuti**. Tenere premuti i due angoli superiori per 2 secondi funziona sempre. Con un puntatore, usa Maiusc+clic.

## Tasti

| Tasto | Azione |
| --- | --- |
| Tab | Vai a nero o mostra il fondale |
| Spazio | Riproduci o metti in pausa il video |
| Backspace | Riavvolgi il video |
| M | Aggiungi un marker |
| H | Nascondi o mostra i marker |
| R | Azzera il take |
| Cmd/Ctrl+K | Apri o chiudi il menu |
| Esc | Chiudi il menu |

Azzerare il take mette in pausa il video all’inizio, cancella il testo digitato e riporta a posto i marker spostati con lo swipe.

## Digitazione alla cieca

Attiva **Digitazione alla cieca** in **Tastiera**, scegli **Dimensione testo** e **Colore del testo**, poi chiudi il menu. Ciò che l’attore digita compare in scena, fino a 2000 caratteri e senza correzione automatica. Ogni tasto agisce sul testo, tranne Esc e Cmd/Ctrl+K. Se la tastiera si chiude, tocca la scena per riaprirla.

Con un **Copione**, qualsiasi tasto digita il carattere successivo e Backspace ne toglie uno. La digitazione si ferma alla fine del copione.

**Nascondi tastiera su schermo** lascia il fondale tutto visibile. Una tastiera fisica continua a funzionare e ogni tocco sulla scena digita il carattere successivo del copione.
`;

export const guidePages: GuidePages = {
  quickStart,
  color,
  markers,
  media,
  presets,
  remote,
  keys,
};
