import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { type ReactNode, type Ref, use } from "react";
import { KeyboardAvoidingView, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../controls/IconButton";
import { Heading, Text } from "../display/Text";
import { COLUMN_WIDTH, space } from "../theme/config";
import { BannerHeightContext, useLabels } from "../theme/context";
import { ScrollArea, type ScrollRef } from "./ScrollArea";
import { Column, Row } from "./stacks";

const FAB_CLEARANCE = 92;
const fill: ViewStyle = { flex: 1 };
const centred = { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" } as const;

/** The `contentContainerStyle` of a list that fills a Screen; its last row clears the add button. */
export const listPadding = { paddingHorizontal: space.lg, paddingBottom: FAB_CLEARANCE };

interface HeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  /** Icon buttons at the right of the title. */
  actions?: ReactNode;
}

export interface ScreenProps extends HeaderProps {
  children?: ReactNode;
  /** Stays under the header while the content scrolls, such as filters. */
  toolbar?: ReactNode;
  /** Stays above the keyboard and the home bar: the screen's main action. */
  footer?: ReactNode;
  fab?: ReactNode;
  /** Turn off when the child is a list that scrolls by itself; it then gets no padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollRef>;
}

function Header({ title, subtitle, onBack, actions }: HeaderProps): ReactNode {
  const labels = useLabels();
  return (
    <Row
      {...centred}
      minHeight={64}
      gap="xs"
      paddingVertical="sm"
      paddingLeft={onBack ? 6 : "lg"}
      paddingRight="lg"
    >
      {onBack && <IconButton icon={ArrowLeft} label={labels.back} onPress={onBack} />}
      <Column flex={1}>
        {title !== undefined && (
          <Heading
            level={1}
            variant={onBack ? "heading" : "title"}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Heading>
        )}
        {subtitle !== undefined && (
          <Text variant="note" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </Column>
      <Row gap="sm">{actions}</Row>
    </Row>
  );
}

export function Screen({
  children,
  toolbar,
  footer,
  fab,
  scroll = true,
  scrollRef,
  ...header
}: ScreenProps): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const bannerHeight = use(BannerHeightContext);
  return (
    <Column
      role="main"
      flex={1}
      backgroundColor="background"
      paddingTop={top}
      paddingBottom={bottom}
      paddingLeft={left}
      paddingRight={right}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={bannerHeight} style={fill}>
        {(header.title !== undefined || header.onBack) && <Header {...header} />}
        {toolbar ? (
          <Column {...centred} gap="sm" paddingHorizontal="lg" paddingBottom="md">
            {toolbar}
          </Column>
        ) : null}
        <Column flex={1} position="relative">
          {/* Before the content, so that the keyboard and screen readers reach it without passing every row. */}
          {fab ? (
            <Column position="absolute" inset={0} zIndex={1} pointerEvents="box-none">
              <Column {...centred} flex={1} position="relative" pointerEvents="box-none">
                {fab}
              </Column>
            </Column>
          ) : null}
          {scroll ? (
            <ScrollArea ref={scrollRef} style={fill}>
              <Column
                {...centred}
                flexGrow={1}
                gap="lg"
                paddingHorizontal="lg"
                paddingTop="xs"
                paddingBottom={fab ? FAB_CLEARANCE : "xl"}
              >
                {children}
              </Column>
            </ScrollArea>
          ) : (
            <Column {...centred} flex={1}>
              {children}
            </Column>
          )}
        </Column>
        {footer ? (
          <Column borderTopWidth={1} borderColor="border">
            <Column {...centred} gap="sm" paddingHorizontal="lg" paddingVertical="md">
              {footer}
            </Column>
          </Column>
        ) : null}
      </KeyboardAvoidingView>
    </Column>
  );
}
