"""Writes a small content directory, so that tests do not depend on the shipped curriculum."""

import yaml

from kotsu.content.loader import load_content
from kotsu.transactions import open_transaction

TASK_GROUPS = {
    "rolls": {"name": "Rolls", "apparatus": "mat", "kind": "skill"},
    "bar-drills": {"name": "Bar drills", "apparatus": "bar", "kind": "drill"},
    "circles": {"name": "Circles", "apparatus": "bar", "kind": "skill"},
}
CLIP = {
    "defaultView": "side",
    "durationSec": 3,
    "keyframes": {"start": 0.5, "middle": 1.5, "end": 2.5},
}
SKILL = {
    "name": "Skill",
    "japaneseName": "技",
    "japaneseReading": "わざ",
    "taskGroup": "rolls",
    "position": 1,
    "stage": "elementary-3-4",
    "explanation": "How the skill works.",
    "keyPoints": [{"text": f"At the {label}.", "keyframe": label} for label in CLIP["keyframes"]],
    "feelCues": ["Light", "Quick"],
    "safetyNote": "Use a mat.",
    "requiresInstructor": False,
    "quiz": [
        {
            "prompt": f"Question {number}?",
            "options": ["Right", "Wrong", "Also wrong"],
            "correctIndex": 0,
            "reason": f"Reason {number}.",
        }
        for number in range(1, 11)
    ],
}


class ContentDirectory:
    def __init__(self, path, engine):
        self.path = path
        self.engine = engine
        self.write_yaml("task-groups.yaml", {"taskGroups": TASK_GROUPS})
        self.write_terms("terms", version=1)
        self.write_terms("privacy", version=1)
        self.write_skill("mat-roll", name="Forward roll")
        self.write_skill("bar-hang", name="Chin hang", taskGroup="bar-drills")
        self.write_skill(
            "bar-pullover", name="Pullover", taskGroup="circles", preparatorySkillIds=["bar-hang"]
        )

    def write_yaml(self, relative_path, document):
        path = self.path / relative_path
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(yaml.dump(document, Dumper=yaml.CSafeDumper, sort_keys=False))

    def write_terms(self, kind, version, body="The rules."):
        document = {"kind": kind, "version": version, "body": body}
        self.write_yaml(f"terms/{kind}-v{version}.yaml", document)

    def write_clip(self, skill_id, **overrides):
        self.write_yaml(f"media/{skill_id}/clip.json", CLIP | overrides)
        for name in ["side.mp4", "poster.webp", "thumbnail.webp", "sequence.webp"]:
            (self.path / "media" / skill_id / name).write_text(f"{name} of {skill_id}")

    def write_skill(self, skill_id, **overrides):
        self.write_yaml(f"skills/{skill_id}.yaml", SKILL | overrides)
        self.write_clip(skill_id)

    async def load_into_database(self):
        async with open_transaction(self.engine) as session:
            return await load_content(session, self.path)

    async def publish_terms(self, kind, version):
        self.write_terms(kind, version)
        await self.load_into_database()
