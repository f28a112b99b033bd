import type { ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { Card, Icon, Text } from '@/components/ui';

/** Every element that a Guide page may use, drawn with the app's primitives. */
const RULES: RenderRules = {
  body: (node, children) => (
    <View key={node.key} testID="markdown" className="gap-3">
      {children}
    </View>
  ),
  heading2: (node, children) => (
    <Text key={node.key} role="heading" variant="heading" className="px-1 pt-3">
      {children}
    </Text>
  ),
  paragraph: (node, children, [parent]) =>
    parent?.type === 'blockquote' ? (
      <Text key={node.key} variant="note" className="flex-1">
        {children}
      </Text>
    ) : (
      <Text key={node.key} className="px-1">
        {children}
      </Text>
    ),
  blockquote: (node, children) => (
    <View
      key={node.key}
      className="flex-row gap-3 rounded-card bg-primarySoft px-4 py-3">
      <Icon name="bulb-outline" size={18} color="primaryText" />
      {children}
    </View>
  ),
  bullet_list: (node, children) => (
    <View key={node.key} className="gap-2 px-1">
      {children}
    </View>
  ),
  ordered_list: (node, children) => (
    <View key={node.key} className="gap-3 rounded-card bg-card p-4">
      {children}
    </View>
  ),
  list_item: (node, children, [list]) => (
    <View key={node.key} className="flex-row gap-3">
      <Text
        variant="button"
        color="primaryText"
        className="min-w-3 text-center">
        {list?.type === 'ordered_list' ? node.index + 1 : '•'}
      </Text>
      <Text className="flex-1">{children}</Text>
    </View>
  ),
  table: (node, children) => <View key={node.key}>{children}</View>,
  // A table pairs keys with actions, which needs no column headings.
  thead: () => null,
  tbody: (node, children) => <Card key={node.key}>{children}</Card>,
  tr: (node, [key, action]) => (
    <View
      key={node.key}
      accessible
      className="flex-row items-center gap-3 py-3">
      <View className="min-w-[96px] max-w-[50%] items-start">
        <View className="rounded-lg bg-control px-2 py-1">
          <Text variant="mono">{key}</Text>
        </View>
      </View>
      <Text className="flex-1">{action}</Text>
    </View>
  ),
  td: (_node, children) => children,
  textgroup: (_node, children) => children,
  text: node => node.content,
  strong: (node, children) => (
    <NativeText key={node.key} className="font-semibold">
      {children}
    </NativeText>
  ),
  code_inline: node => (
    <NativeText
      key={node.key}
      className="font-mono text-[13px] text-primaryText">
      {node.content}
    </NativeText>
  ),
};

export function MarkdownView({ source }: { source: string }): ReactElement {
  return <Markdown rules={RULES}>{source}</Markdown>;
}
