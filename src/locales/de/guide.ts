import type { GuidePages } from '../guide-pages';

const quickStart = `
Keyplate macht dieses Display zur Keyfläche. Die Vollbildansicht heißt Bühne. Das Display bleibt an, und jede Änderung wird gespeichert. Es gibt kein Konto, und deine Daten bleiben auf diesem Gerät.

1. Tippe mit drei Fingern oder halte gedrückt, um das Menü zu öffnen.
2. Wähle unter **Farbe** eine Keyfläche.
3. Wähle unter **Marker** ein **Layout**.
4. Tippe oben im Menü auf **Für Take sperren**.

## Für den Take sperren

Die Sperre fixiert Ausrichtung und Displayhelligkeit. Berührungen öffnen das Menü nicht mehr und es erscheinen keine Meldungen, aber Tasten und Fernsteuerung funktionieren weiter. Halte zum Entsperren beide oberen Ecken 2 Sekunden gedrückt.

## Vor dem Dreh

- Schalte Mitteilungen mit „Nicht stören“ stumm.
- Deaktiviere True Tone, Night Shift oder Nachtlicht und die automatische Helligkeit.
- Verhindere mit „Geführter Zugriff“ (iOS) oder „App-Fixierung“ (Android), dass jemand die App verlässt.
- Wähle unter **Einstellungen** eine **Ausrichtung** und für ein dunkles Set das Erscheinungsbild **Dunkel**.

## Ein zweites Display

Unter Android zeigt das zweite Display eines Foldables oder ein angeschlossenes Display die Keyfläche und die Marker, aber nie das Menü.

> iOS spiegelt das ganze Display samt Menü. Schließe das Menü, bevor die Kamera läuft.
`;

const color = `
Wähle eine der 25 Farben in der **Farbpalette**, bewege die Regler oder gib eine Hex-Farbe ein. Tippe auf die Zahl eines Reglers, um sie direkt einzugeben.

## Grün, Blau oder Grau

- Grün liefert bei den meisten Kameras den saubersten Key.
- Blau wirft weniger Spill auf Gesichter und passt zu Nachtszenen und grünen Kostümen.
- Grau erhält Reflexionen und leuchtet natürlich, aber Finger müssen maskiert statt gekeyt werden.

## Wie hell

Beurteile das am Kameramonitor. Senke die **Helligkeit**, bis das Display nicht mehr clippt und die Finger nicht mehr einfärbt. Flackert es, erhöhe die Helligkeit des Geräts und senke dafür diesen Regler.

**Displayhelligkeit fixieren** unter **Einstellungen** hält die Beleuchtung des Displays in jedem Take auf derselben Stufe. Wenn du die App verlässt, gilt wieder deine eigene.

## Blackout

**Blackout** schaltet die ganze Bühne sofort schwarz und behält dein Setup. Nutze es für ein Display, das erst im Bild angeht.
`;

const markers = `
Jeder Marker muss später retuschiert werden. Setze also nur so viele, wie das Tracking braucht. Vier Ecken reichen meist. Ergänze weitere für eine Nahaufnahme oder dort, wo eine Hand einen verdeckt.

## Marker platzieren

Ein **Layout** setzt alle auf einmal. **Marker setzen** fügt einen in der Mitte hinzu, bis zu 12 sind möglich. **Eckmarker** bleiben in den Ecken, wenn das Gerät gedreht oder gefaltet wird.

Mit **Anordnen** ziehst du einen Marker an seine Position oder hältst ihn gedrückt, um ihn zu löschen. Marker rasten an den Mittellinien und aneinander ein.

## Sauber tracken

Wähle eine von fünf Formen und erhöhe **Größe** und **Stärke**, bis die Marker am Monitor klar zu sehen sind. Kreuze eignen sich für scharfe Bilder, Punkte überstehen auch Unschärfe.

- **Dunkler** und **Heller** nutzen einen Ton der Keyfläche, der sich tracken und trotzdem keyen lässt.
- **Umkehren** nutzt die Komplementärfarbe der Keyfläche.
- **Rahmenmarker** ergänzt ein Fadenkreuz in der Mitte und vier Hilfslinien, die sich nach innen schieben lassen.
- **Marker ausblenden** liefert einen Clean Pass, ohne sie zu löschen.

## Scrollen

Mit **Beim Wischen bewegen** folgen die Marker dem Finger und laufen endlos durch, sodass sich das Scrollen im Compositing tracken lässt. Eckmarker bleiben stehen.
`;

const media = `
Von unten nach oben zeigt die Bühne Farbe, Hintergrundbild, Overlays, Video, Marker und getippten Text. Dateien werden in Keyplate kopiert, du kannst die Originale also löschen.

## Bilder

Unter **Overlays** füllt ein **Hintergrundbild** die Bühne. Senke seine **Deckkraft**, damit die Farbe durchscheint.

Mit **PNG hinzufügen** legst du beliebig viele Overlays an, etwa eine Statusleiste oder einen Button als Ziel für den Finger. Wähle eines aus, um Reihenfolge oder Deckkraft zu ändern oder es zu löschen. Mit **Platzieren** kannst du es ziehen, zoomen und drehen.

## Video

**Video** nimmt ein MP4 oder MOV in beliebiger Größe auf. Du kannst es abspielen, spulen, loopen, stummschalten, skalieren und platzieren. Es startet stumm und bleibt auf dem letzten Frame stehen. Auf der Bühne erscheinen keine Bedienelemente.

> H.264 in SDR ist die sicherste Wahl. Ein HDR-Clip kann die Keyfläche dunkler wirken lassen.

Fehlt eine Datei, erscheint ein Platzhalter, bis du auf **Ersetzen** tippst.
`;

const presets = `
## Presets

**Setup speichern** legt das ganze Setup samt Bildern und Video als eines von bis zu 20 Presets ab. Tippe auf ein Preset, um es zu laden. Ersetzt es ungespeicherte Arbeit, bleibt diese als **Vorheriges Setup** erhalten.

Um ein Preset zu übertragen, wähle **Datei exportieren** und sende die \`.gspreset\`-Datei an das andere Gerät. Öffne sie dort oder nutze **Importieren**.

> Presets sind nicht in Cloud-Backups enthalten. Exportiere alle, die du nicht verlieren darfst.

Bei **Auf Standard zurücksetzen** unter **Einstellungen** bleiben deine Presets und die Einstellungen der Fernsteuerung erhalten.

## PNG-Export

**Exportieren** rendert alle sichtbaren Ebenen als PNG: in HD, 4K, 8K oder eigener Größe. **Display** entspricht pixelgenau diesem Display. Von einem Video erscheint der aktuelle Frame. Teile das Ergebnis oder nutze **In Fotos speichern**.

## Touch-Log

**Aufnahme** unter **Export** erfasst Zeit und Position jeder Berührung sowie den Scroll-Versatz, bis du auf **Stopp** tippst. Teile den Take als CSV, damit sich die Oberfläche im Compositing passend animieren lässt. Auf der Bühne ist davon nichts zu sehen, und getippter Text wird nie erfasst.
`;

const remote = `
Steuere die Bühne mit TouchOSC, QLab, Companion oder einem anderen OSC-Controller.

1. Verbinde beide Geräte mit demselben Netzwerk.
2. Aktiviere unter **Remote** die **Fernsteuerung**.
3. Trage im Controller die Adresse unter **Dieses Gerät** und den **Empfangsport** ein (Standard: 8000) und sende per UDP.
4. Sende \`/screen/toggle\` und prüfe **Letzte Nachrichten**.

Keyplate empfängt nur im Vordergrund. Ein Befehl ohne Werte funktioniert auch über eine Taste: Das Drücken führt ihn aus, das Loslassen wird ignoriert. Aktiviere in einem gemeinsam genutzten Netzwerk **Nur dieser Controller**.

> Es kommt nichts an? Ein Gast-WLAN trennt Geräte oft voneinander. Erlaube Keyplate unter iOS den Zugriff auf „Lokales Netzwerk“.

## Feedback

Aktiviere **Feedback senden** und gib die **Controller-Adresse** ein. Jeder Befehl wird mit \`/ack\` und seiner Adresse beantwortet, danach mit der unten genannten Statusnachricht: 1 oder 0 für an oder aus, sonst der aktuelle Wert.

Ein abgelehnter Cue sendet \`/screen/error\` mit \`markers_full\`, \`no_video\` oder \`preset_not_found\`.
`;

const keys = `
## Menü öffnen

Wähle unter **Einstellungen** zwischen **Dreifingertipp**, **Gedrückthalten** und **Mehrfachtippen**. Beide oberen Ecken 2 Sekunden zu halten, funktioniert immer. Mit Maus oder Trackpad nutzt du Umschalt+Klick.

## Tasten

| Taste | Aktion |
| --- | --- |
| Tab | Blackout oder Keyfläche zeigen |
| Leertaste | Video abspielen oder pausieren |
| Rücktaste | Video an den Anfang setzen |
| M | Marker setzen |
| H | Marker aus- oder einblenden |
| R | Take zurücksetzen |
| Cmd/Strg+K | Menü öffnen oder schließen |
| Esc | Menü schließen |

Beim Zurücksetzen des Takes pausiert das Video am Anfang, getippter Text wird gelöscht und gewischte Marker kehren zurück.

## Blindtippen

Aktiviere unter **Tastatur** das **Blindtippen**, wähle **Textgröße** und **Textfarbe** und schließe das Menü. Getipptes erscheint auf der Bühne, bis zu 2.000 Zeichen und ohne Autokorrektur. Alle Tasten außer Esc und Cmd/Strg+K gehen in den Text. Tippe auf die Bühne, um eine geschlossene Tastatur zurückzuholen.

Mit einem **Skript** tippt jede Taste dessen nächstes Zeichen, und die Rücktaste nimmt eines zurück. Am Ende des Skripts stoppt die Eingabe.

**Bildschirmtastatur ausblenden** hält die ganze Keyfläche frei. Eine externe Tastatur funktioniert weiter, und jede Berührung der Bühne tippt das nächste Zeichen des Skripts.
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
