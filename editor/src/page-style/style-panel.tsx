import ImagePlus from "@lucide/icons/icons/image-plus";
import { getCoverAssetId } from "@sheaf/core/assets";
import { PAGE_STYLES, type PageProps } from "@sheaf/core/blocks";
import { readPageProps, setPageProps } from "@sheaf/core/model";
import { PAGE_STYLE_TOKENS } from "@sheaf/core/tokens";
import { COVER_NAMES, getCoverSvg } from "@sheaf/formats/covers";
import { useEffect, useState, type ReactNode } from "react";
import { pickCover } from "../assets/requests";
import type { EditorContext } from "../context";
import type { Anchor } from "../overlays/anchors";
import { Icon } from "../overlays/icon";
import { useEditorContext } from "../overlays/layer";
import { Popup } from "../overlays/popup";
import { BUNDLED_ICON_GROUP } from "./icon-choices";
import { IconPicker } from "./icon-picker";

export type StyleTab = keyof PageProps;
const TABS: StyleTab[] = ["style", "cover", "icon"];

interface TabProps {
  page: PageProps;
  onChange: (changes: Partial<PageProps>) => void;
}

function capitalizeName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}

interface TileProps {
  name: string;
  isChosen: boolean;
  onChoose: () => void;
  children: ReactNode;
}

function Tile({ name, isChosen, onChoose, children }: TileProps): ReactNode {
  return (
    <button type="button" className="style-tile" aria-pressed={isChosen} onClick={onChoose}>
      <span className="style-preview" aria-hidden>
        {children}
      </span>
      {capitalizeName(name)}
    </button>
  );
}

function StyleTiles({ page, onChange }: TabProps): ReactNode {
  const { theme } = useEditorContext().config;
  return (
    <div className="style-tiles">
      {PAGE_STYLES.map((style) => {
        const { font, [theme]: colors } = PAGE_STYLE_TOKENS[style];
        const paperStyle = {
          background: colors.paper,
          color: colors.accent,
          fontFamily: `var(--font-${font})`,
        };
        return (
          <Tile
            key={style}
            name={style}
            isChosen={style === page.style}
            onChoose={() => onChange({ style })}
          >
            <span style={{ background: colors.backdrop }} />
            <span className="style-paper" style={paperStyle}>
              Aa
            </span>
          </Tile>
        );
      })}
    </div>
  );
}

function CoverTiles({ page, onChange }: TabProps): ReactNode {
  const context = useEditorContext();
  return (
    <div className="style-tiles">
      {[null, ...COVER_NAMES].map((cover) => (
        <Tile
          key={cover}
          name={cover ?? "none"}
          isChosen={cover === page.cover}
          onChoose={() => onChange({ cover })}
        >
          <span dangerouslySetInnerHTML={{ __html: getCoverSvg(cover) ?? "" }} />
        </Tile>
      ))}
      <Tile
        name="your image"
        isChosen={getCoverAssetId(page.cover) !== null}
        onChoose={() => void pickCover(context)}
      >
        <Icon icon={ImagePlus} />
      </Tile>
    </div>
  );
}

function StylePanel({
  initialTab,
  onClose,
}: {
  initialTab: StyleTab;
  onClose: () => void;
}): ReactNode {
  const { model } = useEditorContext().binding;
  const [tab, setTab] = useState(initialTab);
  const [page, setPage] = useState(() => readPageProps(model));
  useEffect(() => {
    const updatePage = () => setPage(readPageProps(model));
    model.page.observe(updatePage);
    return () => model.page.unobserve(updatePage);
  }, [model]);

  const changePage = (changes: Partial<PageProps>) => setPageProps(model, changes);

  function chooseIcon(icon: string | null): void {
    changePage({ icon });
    onClose();
  }

  return (
    <>
      <div role="tablist" className="style-tabs">
        {TABS.map((each) => (
          <button
            key={each}
            type="button"
            role="tab"
            className="overlay-button"
            aria-selected={each === tab}
            data-autofocus={(each === tab && tab !== "icon") || undefined}
            onClick={() => setTab(each)}
          >
            {capitalizeName(each)}
          </button>
        ))}
      </div>
      {tab === "style" && <StyleTiles page={page} onChange={changePage} />}
      {tab === "cover" && <CoverTiles page={page} onChange={changePage} />}
      {tab === "icon" && (
        <IconPicker leadingGroups={[BUNDLED_ICON_GROUP]} value={page.icon} onChoose={chooseIcon}>
          {page.icon && (
            <button type="button" className="overlay-button" onClick={() => chooseIcon(null)}>
              Remove
            </button>
          )}
        </IconPicker>
      )}
    </>
  );
}

export function openStylePanel({ overlays }: EditorContext, tab: StyleTab, anchor: Anchor): void {
  overlays.showPopup((close) => (
    <Popup title="Page style" anchor={anchor} className="style-panel" onClose={close}>
      <StylePanel initialTab={tab} onClose={close} />
    </Popup>
  ));
}
