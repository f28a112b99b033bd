import type { GuidePages } from '../guide-pages';

const quickStart = `
Keyplate transforme cet écran en fond d’incrustation : c’est la scène. L’écran reste allumé et chaque modification est enregistrée. Il n’y a pas de compte, et vos données restent sur cet appareil.

1. Touchez avec trois doigts ou faites un appui long pour ouvrir le menu.
2. Choisissez un fond dans **Couleur**.
3. Choisissez une **Disposition** dans **Marqueurs**.
4. Touchez **Verrouiller pour la prise** en haut du menu.

## Verrouiller pour la prise

Le verrouillage fige l’orientation et la luminosité de l’écran. Toucher l’écran n’ouvre plus le menu et aucun message ne s’affiche, mais le clavier et le pilotage à distance restent actifs. Pour déverrouiller, maintenez les deux coins supérieurs 2 secondes.

## Avant de tourner

- Coupez les notifications avec Ne pas déranger.
- Désactivez True Tone, Night Shift ou Éclairage nocturne, et la luminosité automatique.
- Gardez l’acteur dans l’app avec Accès guidé sur iOS ou l’épinglage d’application sur Android.
- Dans **Réglages**, choisissez une **Orientation**, et l’apparence **Sombre** pour un plateau peu éclairé.

## Un second écran

Sur Android, le second écran d’un appareil pliable ou un écran connecté affiche le fond et les marqueurs, jamais le menu.

> iOS recopie tout l’écran, menu compris. Fermez le menu avant de tourner.
`;

const color = `
Choisissez l’une des 25 couleurs du **Nuancier**, déplacez les curseurs ou saisissez une couleur hex. Touchez la valeur d’un curseur pour la saisir.

## Vert, bleu ou gris

- Le vert donne l’incrustation la plus propre avec la plupart des caméras.
- Le bleu produit moins de spill sur les visages, et convient aux séquences de nuit et aux costumes verts.
- Le gris conserve les reflets et diffuse une lueur naturelle, mais les doigts doivent être détourés par rotoscopie.

## Quelle luminosité

Jugez sur le moniteur de la caméra. Baissez la **Luminosité** jusqu’à ce que l’écran ne soit plus écrêté et ne teinte plus les doigts de l’acteur. En cas de flicker, montez la luminosité de l’appareil et baissez plutôt ce curseur.

**Figer la luminosité de l’écran**, dans **Réglages**, garde le rétroéclairage au même niveau à chaque prise. Votre niveau habituel revient quand vous quittez l’app.

## Écran noir

**Écran noir** passe aussitôt toute la scène au noir et conserve votre configuration. Utilisez-le pour un écran qui s’allume pendant le plan.
`;

const markers = `
Chaque marqueur devra être effacé en postproduction : n’en mettez pas plus que le tracking n’en demande. Quatre coins suffisent en général. Ajoutez-en pour un gros plan, ou là où une main en cache un.

## Les placer

Une **Disposition** les place tous d’un seul geste. **Ajouter** en pose un au centre, jusqu’à 12. Les **Marqueurs de coin** restent dans les coins quand l’appareil pivote ou se plie.

Avec **Modifier sur scène**, faites glisser un marqueur pour le déplacer, ou maintenez-le pour le supprimer. Les marqueurs s’alignent sur les axes centraux et entre eux.

## Faciliter le tracking

Choisissez l’un des cinq styles, puis augmentez **Taille** et **Épaisseur** jusqu’à bien les voir sur le moniteur. Les croix conviennent aux plans nets, et les points résistent au flou.

- **Plus foncé** et **Plus clair** utilisent une nuance du fond, bonne pour le tracking et qui disparaît à l’incrustation.
- **Inverser** utilise la couleur complémentaire du fond.
- **Marqueur de cadre** ajoute un réticule central et quatre repères qui coulissent vers l’intérieur.
- **Masquer les marqueurs** permet une passe propre sans les supprimer.

## Défilement

Avec **Suivre le balayage**, les marqueurs suivent le doigt de l’acteur et défilent en boucle, pour tracker le défilement au compositing. Ceux des coins restent fixes.
`;

const media = `
De bas en haut, la scène affiche la couleur, l’image d’arrière-plan, les calques, la vidéo, les marqueurs et le texte saisi. Les fichiers sont copiés dans Keyplate : vous pouvez supprimer les originaux.

## Images

Dans **Calques**, une **Image d’arrière-plan** couvre la scène. Baissez son **Opacité** pour laisser passer la couleur.

**Ajouter un PNG** place autant de calques que vous voulez, comme une barre d’état ou un bouton à viser. Sélectionnez-en un pour changer son ordre ou son opacité, ou pour le supprimer. **Placer sur scène** permet de le déplacer, de le pincer et de le faire pivoter.

## Vidéo

**Vidéo** accueille un MP4 ou un MOV, quelle que soit sa taille. Vous pouvez le lire, le parcourir, le mettre en boucle, couper le son, le redimensionner et le placer. Il démarre sans le son et reste sur sa dernière image. Aucune commande n’apparaît sur la scène.

> Le H.264 en SDR est le choix le plus sûr. Un clip HDR peut faire paraître le fond plus sombre.

Si un fichier manque, un visuel de substitution s’affiche jusqu’à ce que vous touchiez **Remplacer**.
`;

const presets = `
## Presets

**Créer un preset** enregistre toute la configuration, images et vidéo comprises, dans la limite de 20 presets. Touchez un preset pour le charger. Le travail non enregistré qu’il remplace est conservé sous **Configuration précédente**.

Pour transférer un preset, choisissez **Exporter le fichier** et envoyez le fichier \`.gspreset\` à l’autre appareil. Ouvrez-le sur celui-ci, ou utilisez **Importer**.

> Les presets ne font pas partie des sauvegardes dans le cloud. Exportez ceux que vous ne voulez pas perdre.

**Réinitialiser les réglages**, dans **Réglages**, conserve vos presets et les réglages du pilotage à distance.

## Export PNG

**Exporter** réunit tous les éléments visibles dans un PNG : HD, 4K, 8K ou taille personnalisée. **Écran** correspond à cet écran au pixel près. Pour une vidéo, c’est l’image actuelle qui apparaît. Partagez le résultat ou utilisez **Ajouter à Photos**.

## Journal tactile

**Démarrer**, dans **Export**, consigne l’instant et la position de chaque contact, ainsi que le décalage du défilement, jusqu’à ce que vous touchiez **Arrêter**. Partagez la prise en CSV pour caler l’animation de l’interface au compositing. Rien ne s’affiche sur la scène, et le texte saisi n’est jamais consigné.
`;

const remote = `
Pilotez la scène depuis TouchOSC, QLab, Companion ou tout autre contrôleur OSC.

1. Connectez les deux appareils au même réseau.
2. Activez **Pilotage à distance** dans **Pilotage**.
3. Dirigez le contrôleur vers l’adresse indiquée sous **Cet appareil**, en UDP, sur le **Port d’écoute** (8000 par défaut).
4. Envoyez \`/screen/toggle\` et consultez **Derniers messages**.

Keyplate n’écoute qu’au premier plan. Une commande sans valeur fonctionne aussi depuis un bouton : l’appui l’exécute et le relâchement est ignoré. Sur un réseau partagé, activez **Ce contrôleur uniquement**.

> Rien n’arrive ? Un Wi-Fi invité isole souvent les appareils. Sur iOS, autorisez l’accès Réseau local pour Keyplate.

## Retour

Activez **Envoyer un retour** et renseignez le champ **Adresse du contrôleur**. Chaque commande reçoit en réponse \`/ack\` et son adresse, puis le message d’état indiqué ci-dessous : 1 ou 0 pour activé ou désactivé, sinon la valeur actuelle.

Une commande refusée renvoie \`/screen/error\` avec \`markers_full\`, \`no_video\` ou \`preset_not_found\`.
`;

const keys = `
## Ouvrir le menu

Dans **Réglages**, choisissez **Appui à trois doigts**, **Appui long** ou **Appuis répétés**. Maintenir les deux coins supérieurs 2 secondes fonctionne toujours. Avec une souris ou un trackpad, utilisez Maj+clic.

## Touches

| Touche | Action |
| --- | --- |
| Tab | Passer au noir ou afficher le fond |
| Espace | Lire la vidéo ou la mettre en pause |
| Retour arrière | Ramener la vidéo au début |
| M | Ajouter un marqueur |
| H | Masquer ou afficher les marqueurs |
| R | Réinitialiser la prise |
| Cmd/Ctrl+K | Ouvrir ou fermer le menu |
| Échap | Fermer le menu |

Réinitialiser la prise met la vidéo en pause au début, efface le texte saisi et replace les marqueurs balayés.

## Saisie à l’aveugle

Activez **Saisie à l’aveugle** dans **Clavier**, choisissez une **Taille du texte** et une **Couleur du texte**, puis fermez le menu. Ce que tape l’acteur s’affiche sur la scène, jusqu’à 2 000 caractères, sans correction automatique. Toutes les touches agissent sur le texte, sauf Échap et Cmd/Ctrl+K. Touchez la scène pour faire revenir un clavier fermé.

Avec un **Script**, chaque touche tape le caractère suivant et Retour arrière en retire un. La saisie s’arrête à la fin du script.

**Masquer le clavier à l’écran** laisse le fond entièrement visible. Un clavier physique fonctionne toujours, et chaque appui sur la scène tape le caractère suivant du script.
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
