import type { GuidePages } from '../guide-pages';

const quickStart = `
Keyplate convierte esta pantalla en un fondo para croma: el escenario. La pantalla no se apaga y todos los cambios se guardan. No hace falta cuenta y tus datos se quedan en este dispositivo.

1. Toca con tres dedos, o mantén pulsado, para abrir el menú.
2. Elige un fondo en **Color**.
3. Elige una **Disposición** en **Marcas**.
4. Toca **Bloquear toma** en la parte superior del menú.

## Bloquear toma

El bloqueo fija la orientación y el brillo de la pantalla. Los toques ya no abren el menú ni aparece ningún mensaje, pero las teclas y el control remoto siguen funcionando. Para desbloquear, mantén pulsadas las dos esquinas superiores 2 segundos.

## Antes de rodar

- Silencia las notificaciones con No molestar.
- Desactiva True Tone, Night Shift o Luz nocturna, y el brillo automático.
- Evita que el actor salga de la app con Acceso guiado en iOS o Fijar aplicación en Android.
- En **Ajustes**, elige una **Orientación** y, si el set es oscuro, el aspecto **Oscuro**.

## Una segunda pantalla

En Android, la segunda pantalla de un plegable o una pantalla conectada muestra el fondo y las marcas, nunca el menú.

> iOS duplica toda la pantalla, menú incluido. Cierra el menú antes de rodar.
`;

const color = `
Elige uno de los 25 **Colores rápidos**, mueve los reguladores o escribe un color hex. Toca el número de cualquier regulador para escribirlo.

## Verde, azul o gris

- El verde da el croma más limpio con la mayoría de las cámaras.
- El azul contamina menos las caras, y va bien en escenas nocturnas y con vestuario verde.
- El gris conserva los reflejos y da una luz natural, pero los dedos hay que recortarlos con máscaras en vez de por croma.

## Cuánto brillo

Júzgalo en el monitor de la cámara. Baja el **Brillo** hasta que la pantalla deje de quemarse y de teñir los dedos del actor. Si parpadea, sube el brillo del propio dispositivo y baja este regulador.

**Fijar brillo de pantalla**, en **Ajustes**, mantiene la retroiluminación al mismo nivel en todas las tomas. Tu nivel habitual vuelve al salir de la app.

## Pantalla en negro

**A negro** oscurece todo el escenario al instante y conserva tu configuración. Úsalo para una pantalla que se enciende durante el plano.
`;

const markers = `
Cada marca habrá que borrarla en posproducción, así que usa solo las que necesite el tracking. Las cuatro esquinas suelen bastar. Añade más para un primer plano o si una mano tapa alguna.

## Colócalas

Una **Disposición** las coloca todas con un toque. **Añadir marca** pone una en el centro, hasta 12. Las **Marcas de esquina** siguen en las esquinas al girar o plegar el dispositivo.

Con **Editar marcas**, arrastra una marca para moverla o mantenla pulsada para eliminarla. Las marcas se ajustan a las líneas centrales y entre sí.

## Facilita el tracking

Elige uno de los cinco estilos y sube **Tamaño** y **Grosor** hasta que se vean bien en el monitor. Las cruces van bien en planos nítidos y los puntos resisten el desenfoque.

- **Oscuro** y **Claro** usan un tono del fondo, que sirve para el tracking y se va con el croma.
- **Invertir** usa el color opuesto al del fondo.
- **Marca de encuadre** añade una cruz central y cuatro guías que se desplazan hacia dentro.
- **Ocultar marcas** da una pasada limpia sin eliminarlas.

## Desplazamiento

Con **Mover al deslizar**, las marcas siguen el dedo del actor y reaparecen por el lado opuesto, para que en composición puedan seguir el desplazamiento. Las marcas de esquina no se mueven.
`;

const media = `
De abajo arriba, el escenario dibuja el color, la imagen de fondo, las capas, el vídeo, las marcas y el texto escrito. Los archivos se copian en Keyplate, así que puedes eliminar los originales.

## Imágenes

En **Capas**, una **Imagen de fondo** cubre el escenario. Baja su **Opacidad** para dejar ver el color.

**Añadir PNG** coloca todas las capas que quieras, como una barra de estado o un botón al que apuntar. Selecciona una para reordenarla, atenuarla o eliminarla. **Colocar** te permite arrastrarla, pellizcarla y girarla en el escenario.

## Vídeo

**Vídeo** admite un MP4 o MOV, por grande que sea. Puedes reproducirlo, recorrerlo, repetirlo en bucle, silenciarlo, cambiar su tamaño y colocarlo. Empieza silenciado y se queda en el último fotograma, y en el escenario no aparece ningún control.

> H.264 en SDR es la opción más segura. Un clip HDR puede hacer que el fondo se vea más apagado.

Si falta un archivo, un recuadro ocupa su lugar hasta que toques **Reemplazar**.
`;

const presets = `
## Presets

**Guardar actual** conserva toda la configuración, con imágenes y vídeo, como uno de hasta 20 presets. Toca un preset para cargarlo. El trabajo sin guardar al que sustituye queda como **Configuración anterior**.

Para trasladar un preset, elige **Exportar archivo** y envía el archivo \`.gspreset\` al otro dispositivo. Ábrelo allí o usa **Importar**.

> Los presets no se incluyen en las copias de seguridad en la nube. Exporta los que no quieras perder.

**Restablecer ajustes**, en **Ajustes**, conserva tus presets y los ajustes del control remoto.

## Exportar a PNG

**Exportar** dibuja todo lo visible en un PNG: HD, 4K, 8K o a medida. **Pantalla** coincide píxel a píxel con esta pantalla. Un vídeo aparece con su fotograma actual. Comparte el resultado o usa **Guardar en Fotos**.

## Registro de toques

**Grabar**, en **Exportar**, registra el momento y la posición de cada toque, y el desplazamiento, hasta que toques **Detener**. Comparte la toma en CSV para que en composición animen la interfaz en sincronía. No se ve nada en el escenario y el texto escrito nunca se registra.
`;

const remote = `
Maneja el escenario desde TouchOSC, QLab, Companion o cualquier otro controlador OSC.

1. Conecta los dos dispositivos a la misma red.
2. Activa **Control remoto** en **Remoto**.
3. Dirige el controlador a la dirección que aparece en **Este dispositivo**, por UDP y al **Puerto de escucha** (8000 por defecto).
4. Envía \`/screen/toggle\` y revisa **Últimos mensajes**.

Keyplate solo escucha mientras está en pantalla. Un comando sin valores también funciona desde un botón: se ejecuta al pulsar y se ignora al soltar. En una red compartida, activa **Solo este controlador**.

> ¿No llega nada? Las redes Wi-Fi de invitados suelen aislar los dispositivos. En iOS, permite a Keyplate el acceso a la red local.

## Respuestas

Activa **Enviar respuestas** e introduce la **Dirección del controlador**. Cada comando se responde con \`/ack\` y su dirección, y después con el mensaje de estado indicado abajo: 1 o 0 para activado o desactivado y, en los demás casos, el valor actual.

Un comando rechazado envía \`/screen/error\` con \`markers_full\`, \`no_video\` o \`preset_not_found\`.
`;

const keys = `
## Abrir el menú

En **Ajustes**, elige **Toque con tres dedos**, **Pulsación larga** o **Toques seguidos**. Mantener pulsadas las dos esquinas superiores 2 segundos siempre funciona. Con un puntero, usa Mayús+clic.

## Teclas

| Tecla | Acción |
| --- | --- |
| Tab | Ir a negro o mostrar el fondo |
| Espacio | Reproducir o pausar el vídeo |
| Retroceso | Rebobinar el vídeo |
| M | Añadir una marca |
| H | Ocultar o mostrar las marcas |
| R | Reiniciar la toma |
| Cmd/Ctrl+K | Abrir o cerrar el menú |
| Esc | Cerrar el menú |

Reiniciar la toma pausa el vídeo al inicio, borra el texto escrito y recoloca las marcas deslizadas.

## Escritura a ciegas

Activa **Escritura a ciegas** en **Teclado**, elige el **Tamaño de letra** y el **Color del texto**, y cierra el menú. Lo que escribe el actor aparece en el escenario, hasta 2000 caracteres y sin autocorrección. Todas las teclas pasan al texto, salvo Esc y Cmd/Ctrl+K. Si el teclado se cierra, toca el escenario para recuperarlo.

Con un **Guion**, cualquier tecla escribe el siguiente carácter y Retroceso borra uno. La escritura se detiene al final del guion.

**Ocultar teclado en pantalla** deja el fondo entero a la vista. Un teclado físico sigue escribiendo, y cada toque en el escenario escribe el siguiente carácter del guion.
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
