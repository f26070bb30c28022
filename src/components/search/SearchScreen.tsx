import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import X from "lucide-react-native/icons/x";
import { useCallback, useRef, useState, type ReactElement } from "react";
import { View, type TextInput } from "react-native";

import { useI18n } from "../../hooks/useI18n";
import { SelectableList } from "../keyboard/SelectableList";
import { SubScreen } from "../shell/SubScreen";
import { EmptyState } from "../ui/EmptyState";
import { IconButton } from "../ui/IconButton";
import { SectionHeading } from "../ui/SectionHeading";
import { TextField } from "../ui/TextField";
import { SearchResultRow } from "./SearchResultRow";
import { useSearchResults, type SearchListItem } from "./useSearchResults";

const getItemKey = (item: SearchListItem): string => item.id;
const isResultItem = (item: SearchListItem): boolean => item.type !== "heading";

export function SearchScreen(): ReactElement {
  const { t } = useI18n();
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState("");
  const { terms, items, matchCount } = useSearchResults(query);

  const renderItem = useCallback(
    ({ item }: { item: SearchListItem }) =>
      item.type === "heading" ? (
        <SectionHeading label={t(`search.section.${item.id}`)} count={item.matchCount} />
      ) : (
        <SearchResultRow record={item} terms={terms} />
      ),
    [t, terms],
  );

  function clearQuery(): void {
    setQuery("");
    inputRef.current?.focus();
  }

  const field = (
    <TextField
      ref={inputRef}
      label={t("search.field")}
      isLabelHidden
      role="searchbox"
      placeholder={t("search.placeholder")}
      icon={Search}
      value={query}
      onChangeText={setQuery}
      autoFocus
      autoCapitalize="none"
      returnKeyType="search"
      hint={matchCount > 0 ? t("search.resultCount", { count: matchCount }) : undefined}
      trailing={query !== "" && <IconButton icon={X} size={18} label={t("search.clear")} onPress={clearQuery} />}
    />
  );
  // The wrapper keeps the message at the top of the list, where the keyboard does not cover it.
  const emptyState = (
    <View>
      {terms.length === 0 ? (
        <EmptyState icon={Search} title={t("search.promptTitle")} message={t("search.promptMessage")} />
      ) : (
        <EmptyState icon={SearchX} title={t("search.noResultsTitle")} message={t("search.noResultsMessage")} />
      )}
    </View>
  );

  return (
    <SubScreen title={t("navigation.search")}>
      {(header) => (
        <SelectableList
          data={items}
          renderItem={renderItem}
          keyExtractor={getItemKey}
          isSelectable={isResultItem}
          getItemType={(item) => item.type}
          header={
            <>
              {header}
              {field}
            </>
          }
          empty={emptyState}
        />
      )}
    </SubScreen>
  );
}
