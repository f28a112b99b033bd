import type { GuidePages } from '../guide-pages';

const quickStart = `
O Keyplate transforma esta tela em um fundo para chroma key: o palco. A tela fica sempre ligada e todas as alterações são salvas. Não há conta, e seus dados ficam neste dispositivo.

1. Toque com três dedos, ou mantenha pressionado, para abrir o menu.
2. Escolha um fundo em **Cor**.
3. Escolha um **Layout** em **Marcadores**.
4. Toque em **Bloquear take** no topo do menu.

## Bloquear take

O bloqueio fixa a orientação e o brilho da tela. Os toques deixam de abrir o menu e nenhuma mensagem aparece, mas as teclas e o controle remoto continuam funcionando. Para desbloquear, segure os dois cantos superiores por 2 segundos.

## Antes de rodar

- Silencie as notificações com o Não Perturbe.
- Desative o True Tone, o Night Shift ou o Modo noturno, e o brilho automático.
- Mantenha o ator no app com o Acesso Guiado no iOS ou a Fixação de apps no Android.
- Em **Ajustes**, escolha uma **Orientação** e, em um set escuro, a aparência **Escura**.

## Uma segunda tela

No Android, a segunda tela de um dobrável ou uma tela conectada mostra o fundo e os marcadores, nunca o menu.

> O iOS espelha a tela inteira, inclusive o menu. Feche o menu antes de rodar.
`;

const color = `
Escolha uma das 25 **Cores rápidas**, mova os controles ou digite uma cor hex. Toque no número de qualquer controle para digitá-lo.

## Verde, azul ou cinza

- O verde dá o recorte mais limpo na maioria das câmeras.
- O azul vaza menos luz nos rostos e funciona bem em cenas noturnas e com figurino verde.
- O cinza preserva os reflexos e emite uma luz natural, mas os dedos precisam de máscara em vez de chroma key.

## Quanto brilho

Avalie no monitor da câmera. Reduza o **Brilho** até a tela parar de estourar e de tingir os dedos do ator. Se houver flicker, aumente o brilho do próprio dispositivo e reduza este controle.

**Fixar brilho da tela**, em **Ajustes**, mantém a luz da tela no mesmo nível em todos os takes. Seu nível habitual volta quando você sai do app.

## Blecaute

**Blecaute** deixa o palco todo preto na hora e mantém seu setup. Use para uma tela que acende durante o plano.
`;

const markers = `
Todo marcador terá de ser apagado na pós, então use só os que o tracking exigir. Os quatro cantos costumam bastar. Adicione mais para um close ou quando uma mão cobrir algum.

## Posicione

Um **Layout** posiciona todos com um toque. **Novo marcador** coloca um no centro, até 12. Os **Marcadores de canto** ficam nos cantos quando o dispositivo é girado ou dobrado.

Com **Editar no palco**, arraste um marcador para movê-lo ou segure para excluí-lo. Os marcadores se alinham às linhas centrais e entre si.

## Facilite o tracking

Escolha um dos cinco estilos e aumente **Tamanho** e **Espessura** até que fiquem nítidos no monitor. Cruzes funcionam bem em planos nítidos, e pontos resistem ao desfoque.

- **Mais escuro** e **Mais claro** usam um tom do fundo, que serve para o tracking e some no recorte.
- **Inverter** usa a cor oposta à do fundo.
- **Marcador de quadro** adiciona uma mira central e quatro guias que deslizam para dentro.
- **Ocultar marcadores** dá uma passada limpa sem excluí-los.

## Rolagem

Com **Mover ao deslizar**, os marcadores seguem o dedo do ator e reaparecem do lado oposto, para que o compositor possa rastrear a rolagem. Os marcadores de canto ficam parados.
`;

const media = `
De baixo para cima, o palco desenha a cor, a imagem de fundo, os overlays, o vídeo, os marcadores e o texto digitado. Os arquivos são copiados para o Keyplate, então você pode excluir os originais.

## Imagens

Em **Overlays**, uma **Imagem de fundo** cobre o palco. Reduza a **Opacidade** para deixar a cor aparecer.

**Adicionar PNG** coloca quantos overlays você quiser, como uma barra de status ou um botão para o ator mirar. Selecione um para reordenar, esmaecer ou excluir. Com **Posicionar**, você pode arrastá-lo, pinçá-lo e girá-lo no palco.

## Vídeo

**Vídeo** aceita um MP4 ou MOV de qualquer tamanho. Você pode reproduzir, percorrer, repetir em loop, silenciar, redimensionar e posicionar. Ele começa sem som e para no último quadro, e nenhum controle aparece no palco.

> H.264 em SDR é a opção mais segura. Um clipe HDR pode deixar o fundo mais apagado.

Se um arquivo sumir, um espaço reservado fica no lugar até você tocar em **Substituir**.
`;

const presets = `
## Presets

**Salvar atual** guarda o setup inteiro, com imagens e vídeo, como um de até 20 presets. Toque em um preset para carregá-lo. O trabalho não salvo que ele substitui fica como **Setup anterior**.

Para transferir um preset, escolha **Exportar arquivo** e envie o arquivo \`.gspreset\` ao outro dispositivo. Abra-o lá ou use **Importar**.

> Os presets não entram nos backups na nuvem. Exporte os que você não pode perder.

**Restaurar padrões**, em **Ajustes**, mantém seus presets e os ajustes do controle remoto.

## Exportação em PNG

**Exportar** desenha todas as camadas visíveis em um PNG: HD, 4K, 8K ou tamanho livre. **Tela** corresponde a esta tela pixel a pixel. Um vídeo aparece com o quadro atual. Compartilhe o resultado ou use **Salvar em Fotos**.

## Registro de toques

**Gravar**, em **Exportar**, registra o momento e a posição de cada toque, e o deslocamento da rolagem, até você tocar em **Parar**. Compartilhe o take em CSV para que o compositor anime a interface em sincronia. Nada aparece no palco, e o texto digitado nunca é registrado.
`;

const remote = `
Comande o palco pelo TouchOSC, QLab, Companion ou qualquer outro controlador OSC.

1. Conecte os dois dispositivos à mesma rede.
2. Ative **Controle remoto** em **Remoto**.
3. Aponte o controlador para o endereço em **Este dispositivo**, via UDP, na **Porta de escuta** (8000 por padrão).
4. Envie \`/screen/toggle\` e confira **Últimas mensagens**.

O Keyplate só escuta enquanto está na tela. Um comando sem valores também funciona em um botão: ele é executado ao pressionar e ignorado ao soltar. Em uma rede compartilhada, ative **Só este controlador**.

> Nada chega? Redes Wi-Fi de visitantes costumam isolar os dispositivos. No iOS, permita o acesso do Keyplate à Rede Local.

## Feedback

Ative **Enviar feedback** e digite o **Endereço do controlador**. Cada comando é respondido com \`/ack\` e seu endereço, e depois com a mensagem de estado listada abaixo: 1 ou 0 para ativado ou desativado e, nos outros casos, o valor atual.

Um comando recusado envia \`/screen/error\` com \`markers_full\`, \`no_video\` ou \`preset_not_found\`.
`;

const keys = `
## Abrir o menu

Em **Ajustes**, escolha **Toque com três dedos**, **Toque longo** ou **Toques repetidos**. Segurar os dois cantos superiores por 2 segundos sempre funciona. Com um cursor, use Shift+clique.

## Teclas

| Tecla | Ação |
| --- | --- |
| Tab | Dar blecaute ou mostrar o fundo |
| Espaço | Reproduzir ou pausar o vídeo |
| Backspace | Rebobinar o vídeo |
| M | Adicionar um marcador |
| H | Ocultar ou mostrar os marcadores |
| R | Reiniciar o take |
| Cmd/Ctrl+K | Abrir ou fechar o menu |
| Esc | Fechar o menu |

Reiniciar o take pausa o vídeo no início, limpa o texto digitado e reposiciona os marcadores deslizados.

## Digitação às cegas

Ative **Digitação às cegas** em **Teclado**, escolha o **Tamanho da fonte** e a **Cor do texto** e feche o menu. O que o ator digita aparece no palco, até 2.000 caracteres, sem correção automática. Todas as teclas vão para o texto, exceto Esc e Cmd/Ctrl+K. Se o teclado for fechado, toque no palco para trazê-lo de volta.

Com um **Roteiro**, qualquer tecla digita o próximo caractere e Backspace apaga um. A digitação para no fim do roteiro.

**Ocultar teclado virtual** deixa o fundo inteiro à vista. Um teclado físico continua funcionando, e cada toque no palco digita o próximo caractere do roteiro.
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
