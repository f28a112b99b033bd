import type { GuidePages } from '../guide-pages';

const quickStart = `
Keyplate maakt van dit scherm een backdrop om te keyen: het canvas. Het scherm blijft aan en elke wijziging wordt bewaard. Er is geen account en je gegevens blijven op dit apparaat.

1. Tik met drie vingers of houd ingedrukt om het menu te openen.
2. Kies een backdrop in **Kleur**.
3. Kies een **Indeling** in **Markers**.
4. Tik boven in het menu op **Vergrendel voor take**.

## Vergrendelen voor een take

Vergrendelen zet de schermstand en schermhelderheid vast. Aanrakingen openen het menu niet meer en er verschijnen geen meldingen, maar toetsen en bediening op afstand blijven werken. Houd beide bovenhoeken 2 seconden ingedrukt om te ontgrendelen.

## Voordat je draait

- Zet meldingen stil met Niet storen.
- Zet True Tone, Night Shift of Nachtverlichting en automatische helderheid uit.
- Houd de acteur in de app met Begeleide toegang op iOS of App vastzetten op Android.
- Kies in **Instellingen** een **Schermstand**, en voor een donkere set de weergave **Donker**.

## Een tweede scherm

Op Android toont het tweede scherm van een foldable of een aangesloten scherm de backdrop en de markers, maar nooit het menu.

> iOS spiegelt het hele scherm, inclusief het menu. Sluit het menu voordat je draait.
`;

const color = `
Kies een van de 25 **Kleurstalen**, verschuif de regelaars of typ een hexkleur. Tik op het getal van een regelaar om het in te typen.

## Groen, blauw of grijs

- Groen geeft bij de meeste camera’s de schoonste key.
- Blauw geeft minder spill op gezichten en past bij nachtscènes en groene kostuums.
- Grijs behoudt reflecties en geeft een natuurlijke gloed, maar vingers moet je maskeren in plaats van keyen.

## Hoe helder

Beoordeel dit op de cameramonitor. Verlaag de **Helderheid** tot het scherm niet meer clipt en de vingers van de acteur niet meer kleurt. Flikkert het, verhoog dan de helderheid van het apparaat zelf en verlaag deze regelaar.

**Zet schermhelderheid vast** in **Instellingen** houdt de schermverlichting in elke take op hetzelfde niveau. Je eigen niveau komt terug als je de app verlaat.

## Black-out

**Black-out** maakt het hele canvas in één keer zwart en behoudt je setup. Gebruik het voor een scherm dat tijdens het shot aangaat.
`;

const markers = `
Elke marker moet later worden weggewerkt, dus gebruik er niet meer dan de track nodig heeft. Vier hoeken zijn meestal genoeg. Voeg er meer toe voor een close-up of waar een hand er een bedekt.

## Markers plaatsen

Een **Indeling** plaatst ze allemaal met één tik. **Plaats marker** zet er een in het midden, tot maximaal 12. **Hoekmarkers** blijven in de hoeken als je het apparaat draait of vouwt.

Met **Bewerk op canvas** sleep je een marker om die te verplaatsen, of houd je die vast om te verwijderen. Markers lijnen zich uit op de middellijnen en op elkaar.

## Goed te tracken

Kies een van de vijf stijlen en verhoog **Grootte** en **Lijndikte** tot de markers duidelijk zijn op de monitor. Kruisen passen bij scherpe shots en stippen blijven bruikbaar bij onscherpte.

- **Donkerder** en **Lichter** gebruiken een tint van de backdrop, die te tracken en toch weg te keyen is.
- **Keer om** gebruikt de complementaire kleur van de backdrop.
- **Kadermarker** voegt een dradenkruis in het midden toe, en vier hulplijnen die naar binnen schuiven.
- **Verberg markers** geeft een clean pass zonder ze te verwijderen.

## Scrollen

Met **Beweeg mee met vegen** volgen de markers de vinger van de acteur en komen ze aan de andere kant terug, zodat de compositor het scrollen kan tracken. Hoekmarkers blijven staan.
`;

const media = `
Van onder naar boven toont het canvas de kleur, achtergrondafbeelding, overlays, video, markers en getypte tekst. Bestanden worden naar Keyplate gekopieerd, dus je kunt de originelen verwijderen.

## Afbeeldingen

In **Overlays** vult een **Achtergrondafbeelding** het canvas. Verlaag de **Dekking** om de kleur door te laten.

Met **Voeg PNG toe** plaats je zoveel overlays als je wilt, zoals een statusbalk of een knop om op te mikken. Selecteer er een om de volgorde of dekking te wijzigen of om die te verwijderen. Met **Plaats op canvas** kun je slepen, knijpen en draaien.

## Video

**Video** bevat één MP4 of MOV, hoe groot ook. Je kunt afspelen, scrubben, herhalen, het geluid uitzetten, schalen en plaatsen. De video begint zonder geluid en blijft op het laatste frame staan. Op het canvas verschijnen geen knoppen.

> H.264 in SDR is de veiligste keuze. Door een HDR-clip kan de backdrop donkerder lijken.

Ontbreekt een bestand, dan zie je een placeholder tot je op **Vervang** tikt.
`;

const presets = `
## Presets

**Bewaar setup** legt de hele setup, inclusief afbeeldingen en video, vast als een van maximaal 20 presets. Tik op een preset om die te laden. Niet-bewaard werk dat daardoor wordt vervangen, vind je terug als **Vorige setup**.

Om een preset over te zetten, kies je **Exporteer bestand** en stuur je het \`.gspreset\`-bestand naar het andere apparaat. Open het daar of gebruik **Importeer**.

> Presets zitten niet in cloudback-ups. Exporteer de presets die je niet kwijt wilt raken.

Bij **Zet terug op standaard** in **Instellingen** blijven je presets en de instellingen voor bediening op afstand bewaard.

## PNG-export

**Exporteer** rendert alle zichtbare lagen als PNG: HD, 4K, 8K of een eigen formaat. **Scherm** komt pixel voor pixel overeen met dit scherm. Van een video zie je het huidige frame. Deel het resultaat of gebruik **Bewaar in Foto’s**.

## Touchlog

**Neem op** in **Export** logt de tijd en positie van elke aanraking en de scrollafstand, tot je op **Stop** tikt. Deel de take als CSV, zodat de compositor de interface passend kan animeren. Op het canvas zie je er niets van en getypte tekst wordt nooit gelogd.
`;

const remote = `
Cue het canvas vanuit TouchOSC, QLab, Companion of een andere OSC-controller.

1. Verbind beide apparaten met hetzelfde netwerk.
2. Zet **Bediening op afstand** aan in **Remote**.
3. Laat de controller via UDP naar het adres onder **Dit apparaat** sturen, op de **Luisterpoort** (standaard 8000).
4. Stuur \`/screen/toggle\` en kijk bij **Laatste berichten**.

Keyplate luistert alleen zolang de app in beeld is. Een commando zonder waarden werkt ook met een knop: indrukken voert het uit en loslaten wordt genegeerd. Zet op een gedeeld netwerk **Alleen deze controller** aan.

> Komt er niets binnen? Een gastnetwerk houdt apparaten vaak gescheiden. Geef Keyplate op iOS toegang tot Lokaal netwerk.

## Feedback

Zet **Stuur feedback** aan en voer het **Controlleradres** in. Elk commando wordt beantwoord met \`/ack\` en het adres, gevolgd door het statusbericht hieronder: 1 of 0 voor aan of uit, en anders de huidige waarde.

Een geweigerde cue stuurt \`/screen/error\` met \`markers_full\`, \`no_video\` of \`preset_not_found\`.
`;

const keys = `
## Het menu openen

Kies in **Instellingen** voor **Tik met drie vingers**, **Lang indrukken** of **Herhaald tikken**. Beide bovenhoeken 2 seconden ingedrukt houden werkt altijd. Gebruik Shift+klik met een muis of trackpad.

## Toetsen

| Toets | Actie |
| --- | --- |
| Tab | Black-out, of toon de backdrop |
| Spatie | Speel de video af of pauzeer die |
| Backspace | Zet de video terug naar het begin |
| M | Plaats een marker |
| H | Verberg of toon de markers |
| R | Reset de take |
| Cmd/Ctrl+K | Open of sluit het menu |
| Esc | Sluit het menu |

De take resetten pauzeert de video aan het begin, wist getypte tekst en zet geveegde markers terug.

## Blind typen

Zet **Blind typen** aan in **Toetsenbord**, kies een **Grootte** en **Tekstkleur** en sluit het menu. Wat de acteur typt, verschijnt op het canvas, tot 2.000 tekens en zonder autocorrectie. Elke toets gaat naar de tekst, behalve Esc en Cmd/Ctrl+K. Tik op het canvas om een gesloten toetsenbord terug te halen.

Met een **Script** typt elke toets het volgende teken en haalt Backspace er een weg. Het typen stopt aan het einde van het script.

**Verberg schermtoetsenbord** houdt de hele backdrop vrij. Een extern toetsenbord blijft werken en elke tik op het canvas typt het volgende teken van het script.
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
