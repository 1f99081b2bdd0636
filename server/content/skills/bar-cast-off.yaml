name: Cast and push away
japaneseName: 支持からの後ろ跳び下り
japaneseReading: しじからのうしろとびおり
taskGroup: support-drills
position: 3
stage: elementary-1-2
preparatorySkillIds: [bar-front-support]
explanation: >-
  From front support, swing your legs forward and back like a bell. Keep your shoulders over the bar
  so that you stay balanced while the swing grows. On a big backward swing, called a cast, your hips
  will float off the bar. That is the moment to push it away with straight arms and let go. The
  swing carries you backwards, clear of the bar. Land on both feet with your knees bent and your
  arms reaching forward.
keyPoints:
  - text: Swing both feet forward under the bar.
    keyframe: legs forward
  - text: Swing them back until your hips float off.
    keyframe: cast
  - text: Push the bar away with long arms.
    keyframe: push away
  - text: Bend your knees and freeze on the mat.
    keyframe: land
feelCues: ['Ding, dong, away', My hips float, Land and freeze]
safetyNote: Look behind you before you start, because you cannot see where you will land. The mat must reach well back from the bar.
requiresInstructor: false
quiz:
  - prompt: On which swing do you push away?
    options: [The first forward swing, The backward swing, Either one]
    correctIndex: 1
    reason: Your legs are already travelling towards the landing spot.
  - prompt: Where are your shoulders while you swing?
    options: [Over the bar, Far behind the bar, Down by your hands]
    correctIndex: 0
    reason: If they slip back, you fall off before you are ready.
  - prompt: What does a good landing look like?
    options: ['Stiff, straight legs', One foot first, Two feet and bent knees]
    correctIndex: 2
    reason: Your knees soak up the drop like springs.
