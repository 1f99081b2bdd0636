name: Wall walk
japaneseName: 壁登り逆立ち
japaneseReading: かべのぼりさかだち
taskGroup: support-and-inversion-drills
position: 8
stage: elementary-1-2
explanation: >-
  You can get upside down without any kick by climbing there. Crouch with your back to a wall and
  put your hands on the mat. Step one foot onto the wall, then the other, and climb until your legs
  are straight. Next, walk your hands towards the wall while your toes slide higher. Each step puts
  more weight on your arms, so you decide how far to go. Stop while you are still leaning on the
  wall. To get down, walk your hands away from the wall, then step your feet down one at a time.
keyPoints:
  - text: Crouch facing away from the wall and plant your hands.
    keyframe: crouch
  - text: Lift your hips and press one foot onto the wall.
    keyframe: first foot
  - text: Climb foot by foot above straight arms.
    keyframe: feet climb
  - text: Walk your hands in with little steps.
    keyframe: hands walk
  - text: Stop when you are nearly upright, tummy pulled in.
    keyframe: tall
feelCues: [Sticky gecko feet, My hands get heavier, Long from wrists to toes]
commonMistakes:
  - symptom: Your tummy droops towards the wall.
    correction: Squeeze your bottom and make your back flat before the next step.
    remedialSkillId: mat-bear-walk
safetyNote: >-
  Have a coach next to you and save enough strength to climb down. Hands too near the wall can tip
  you over, so stop further out than the video until your coach says you are ready.
requiresInstructor: true
quiz:
  - prompt: What faces the wall at the top?
    options: [Your back, Your left side, Your tummy]
    correctIndex: 2
    reason: You began facing away, so climbing turns your front to the wall.
  - prompt: When do you stop walking in?
    options: [While you still lean, When your wrists touch the wall, When your arms fail]
    correctIndex: 0
    reason: A small lean keeps your feet safely on the wall.
  - prompt: How do you get down?
    options: [Let your feet drop, Walk your hands back out, Bend your arms]
    correctIndex: 1
    reason: Undoing each step keeps your head away from the mat.
