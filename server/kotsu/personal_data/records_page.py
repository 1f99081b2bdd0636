"""Renders a learner's records as a page that a family can open without the app."""

from collections import defaultdict
from html import escape
from operator import itemgetter
from uuid import UUID

from kotsu.personal_data.collection import LearnerData, Row

PAGE_TEMPLATE = """<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>{name}</title>
<style>
body {{ font: 16px/1.5 sans-serif; max-width: 40em; margin: 2em auto; padding: 0 1em }}
article {{ border-top: 1px solid #ccc }}
p {{ white-space: pre-wrap }}
video, audio {{ display: block; max-width: 100%; max-height: 24em }}
</style>
<h1>{name}</h1>
<p>These are the practice records from Kotsu. Everything else that Kotsu stores, such as goals, \
condition checks and points, is in <a href="data.json">data.json</a>.</p>
{records}
</html>
"""


def get_archive_path(media_id: UUID, kind: str) -> str:
    return f"media/{media_id}.{'m4a' if kind == 'audio' else 'mp4'}"


def render_paragraph(label: str, text: str) -> str:
    return f"<p><b>{escape(label)}:</b> {escape(text)}</p>"


def render_entry(entry: Row) -> str:
    paragraph = render_paragraph(entry["phase"].capitalize(), entry["text"] or "")
    if entry["media_id"] is None:
        return paragraph
    tag = entry["kind"]
    path = get_archive_path(entry["media_id"], entry["kind"])
    return f'{paragraph}<{tag} controls preload="none" src="{path}"></{tag}>'


def render_records_page(data: LearnerData) -> str:
    def sort_rows(table_name: str, column_name: str) -> list[Row]:
        return sorted(data.tables[table_name], key=itemgetter(column_name))

    names = data.names_by_id
    records = sort_rows("feel_records", "practiced_at")
    html_by_record_id: dict[UUID, str] = defaultdict(str)
    for entry in sort_rows("record_entries", "order_index"):
        html_by_record_id[entry["record_id"]] += render_entry(entry)
    for record in records:
        if rating := record["self_rating"]:
            html_by_record_id[record["id"]] += render_paragraph("How it went", f"{rating}/5")
    for evaluation in sort_rows("evaluations", "created_at"):
        label = f"{names.get(evaluation['instructor_id'], 'Coach')} ({evaluation['rating']}/5)"
        html_by_record_id[evaluation["record_id"]] += render_paragraph(label, evaluation["advice"])
    for comment in sort_rows("comments", "created_at"):
        paragraph = render_paragraph(names[comment["author_id"]], comment["text"] or "Cheer!")
        html_by_record_id[comment["record_id"]] += paragraph

    articles = [
        f"<article><h2>{record['local_date']} · {escape(names[record['skill_id']])}</h2>"
        f"{html_by_record_id[record['id']]}</article>"
        for record in records
    ]
    return PAGE_TEMPLATE.format(
        name=escape(data.account["display_name"]), records="\n".join(articles)
    )
