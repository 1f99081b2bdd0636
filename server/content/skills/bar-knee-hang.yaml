name: Knee hang
japaneseName: こうもり
japaneseReading: こうもり
taskGroup: hanging-drills
position: 5
stage: elementary-1-2
preparatorySkillIds: [bar-sloth-hang]
explanation: >-
  Bats sleep upside down, and this is how it feels. Hold the bar, tuck up and pass both feet
  between your hands. Hook your knees over and pull your heels towards your seat. That squeeze is
  what holds you on, so keep it the whole time. When your coach says so, let go with your hands
  and uncurl slowly until your arms point at the mat. To finish, curl up and take the bar in both
  hands before your knees open.
keyPoints:
  - text: Tuck up and pass your feet between your hands.
    keyframe: feet through
  - text: Hook both knees and pull your heels to your seat.
    keyframe: heels down
  - text: Let go and uncurl slowly, still squeezing.
    keyframe: hang
  - text: Curl up and hold on before you unhook.
    keyframe: hands back
feelCues: [Knees like coat hooks, A sleeping bat, The room is upside down]
safetyNote: Your coach holds your shins while you learn, with a thick mat under your head. Straightening your knees would make you fall.
requiresInstructor: true
quiz:
  - prompt: What holds you on when your hands let go?
    options: [Pointed toes, Tightly bent knees, 'Straight, stiff legs']
    correctIndex: 1
    reason: Heels pulled towards your seat trap the bar behind your knees.
  - prompt: When may you take your hands off?
    options: [As your feet go through, When one knee is on, When your coach says]
    correctIndex: 2
    reason: Your coach checks first that both hooks are closed.
  - prompt: How do you start to come down?
    options: [Curl up and hold the bar, Straighten both knees, Slide one leg off the side]
    correctIndex: 0
    reason: Your hands must take over before your legs stop working.
