@import "tailwindcss";
@import "uniwind";

/* Every colour that carries text reaches 4.5:1 on the page, on a card and on a sheet. */
@layer theme {
	:root {
		@variant light {
			--color-page: #ffffff;
			--color-card: #f2f2f7;
			--color-sheet: #ffffff;
			--color-selected: #e5e5ea;
			--color-field: #7878801f;
			--color-raised: #ffffff;
			--color-separator: #3c3c435c;
			--color-scrim: #00000066;
			--color-ink: #000000;
			--color-muted: #636366;
			--color-action: #0068d1;
			--color-danger: #c9000f;
			--color-success: #1b7030;
			--color-warning: #945200;
			--color-action-fill: #0068d1;
			--color-danger-fill: #d70015;
			--color-success-fill: #34c759;
			--color-warning-fill: #ff9500;
			--color-folder: #5aaef5;
		}

		@variant dark {
			--color-page: #000000;
			--color-card: #1c1c1e;
			--color-sheet: #1c1c1e;
			--color-selected: #2c2c2e;
			--color-field: #78788033;
			--color-raised: #48484a;
			--color-separator: #54545880;
			--color-scrim: #00000099;
			--color-ink: #ffffff;
			--color-muted: #a1a1a8;
			--color-action: #409cff;
			--color-danger: #ff6961;
			--color-success: #30d158;
			--color-warning: #ff9f0a;
			--color-action-fill: #0068d1;
			--color-danger-fill: #d70015;
			--color-success-fill: #30d158;
			--color-warning-fill: #ff9f0a;
			--color-folder: #5aaef5;
		}
	}
}

/*
 * A screen behind another, in a browser. React Navigation gives it `display: none`, under which FlashList measures its rows as
 * empty and loses its place. A tab behind another it only covers, which leaves its controls within the keyboard's reach.
 */
#screens [aria-hidden="true"]:has(main) {
	display: flex !important;
	visibility: hidden;
}

/* Rows and their headings both leave room for a scroll bar, so that the columns line up whether the list scrolls or not. */
#screens [data-under-table-header] {
	scrollbar-gutter: stable;
}
