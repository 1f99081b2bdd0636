"""Reads and cross-checks the skill files of a content directory."""

from graphlib import CycleError, TopologicalSorter
from pathlib import Path

from kotsu.content.clips import read_clip
from kotsu.content.files import ContentError, parse_content_file
from kotsu.content.schemas import SkillFile, TaskGroupDefinition, TaskGroupsFile
from kotsu.skills.models import Skill


def validate_references(
    path: Path, skill: SkillFile, skill_ids: set[str], task_group_ids: list[str]
) -> None:
    if skill.task_group not in task_group_ids:
        raise ContentError(path, f"unknown task group {skill.task_group!r}", "taskGroup")
    for skill_id in skill.preparatory_skill_ids:
        if skill_id not in skill_ids:
            raise ContentError(path, f"unknown skill {skill_id!r}", "preparatorySkillIds")
    for index, mistake in enumerate(skill.common_mistakes):
        if mistake.remedial_skill_id and mistake.remedial_skill_id not in skill_ids:
            field = f"commonMistakes.{index}.remedialSkillId"
            raise ContentError(path, f"unknown skill {mistake.remedial_skill_id!r}", field)


def validate_acyclic_links(skill_files: dict[Path, SkillFile]) -> None:
    links = {path.stem: skill.preparatory_skill_ids for path, skill in skill_files.items()}
    try:
        TopologicalSorter(links).prepare()
    except CycleError as error:
        cycle = error.args[1]
        path = next(path for path in skill_files if path.stem == cycle[0])
        raise ContentError(path, f"cycle {' -> '.join(cycle)}", "preparatorySkillIds") from error


def build_skill(
    skill: SkillFile, task_group: TaskGroupDefinition, media_directory: Path, order_index: int
) -> Skill:
    clip = read_clip(media_directory, [point.keyframe for point in skill.key_points])
    return Skill(
        **skill.model_dump(exclude={"position", "task_group", "key_points"}),
        id=media_directory.name,
        order_index=order_index,
        apparatus=task_group.apparatus,
        kind=task_group.kind,
        task_group=task_group.name,
        task_group_safety_note=task_group.safety_note,
        key_points=[point.text for point in skill.key_points],
        clip=clip.model_dump(mode="json"),
    )


def read_curriculum(content_directory: Path) -> list[Skill]:
    """Return unsaved `Skill` rows in library order. A skill's id is the name of its file."""
    groups_file = parse_content_file(content_directory / "task-groups.yaml", TaskGroupsFile)
    task_group_ids = list(groups_file.task_groups)
    skill_paths = sorted((content_directory / "skills").glob("*.yaml"))
    skill_files = {path: parse_content_file(path, SkillFile) for path in skill_paths}

    skill_ids = {path.stem for path in skill_paths}
    for path, skill in skill_files.items():
        validate_references(path, skill, skill_ids, task_group_ids)
    validate_acyclic_links(skill_files)

    def get_sort_key(path: Path) -> tuple[int, int]:
        skill = skill_files[path]
        return task_group_ids.index(skill.task_group), skill.position

    return [
        build_skill(
            skill_files[path],
            groups_file.task_groups[skill_files[path].task_group],
            content_directory / "media" / path.stem,
            order_index,
        )
        for order_index, path in enumerate(sorted(skill_paths, key=get_sort_key))
    ]
